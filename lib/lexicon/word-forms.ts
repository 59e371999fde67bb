/** Forms of one word that the stemmer leaves apart. Commas separate the words. */
export const WORD_FORMS = `
  arise arose arisen, become became, begin began begun, bend bent, bite bitten, bleed bled,
  blow blew blown, break broke broken, bring brought, build built, burn burnt, buy bought,
  catch caught, choose chose chosen, come came, deal dealt, dig dug, draw drew drawn,
  drink drank drunk, drive drove driven, eat eaten, fall fell fallen, feed fed, feel felt,
  fight fought, flee fled, fly flew flown, forbid forbade forbidden, forget forgot forgotten,
  forgive forgave forgiven, freeze froze frozen, give gave given, go goes went gone,
  grow grew grown, hang hung, hear heard, hide hid hidden, hold held, keep kept, know knew known,
  lay laid, lead led, learn learnt, lend lent, lose lost, make made, mean meant, meet met, pay paid,
  prove proven, rebuild rebuilt, repay repaid, ride rode ridden, rise rose risen,
  run ran, see saw seen, seek sought, sell sold, send sent, shake shook shaken, shoot shot,
  show shown, shrink shrank shrunk, sing sang sung, sink sank sunk, sit sat, sleep slept,
  speak spoke spoken, spend spent, stand stood, steal stole stolen, stick stuck, strike struck,
  swear swore sworn, swim swam, take took taken, teach taught, tear tore torn, tell told,
  think thought, throw threw thrown, undertake undertook undertaken, understand understood,
  wake woke woken, wear wore worn, win won, withdraw withdrew withdrawn, withhold withheld,
  write wrote written,

  analysis analyses, appendix appendices, child children, criterion criteria, foot feet,
  half halves, knife knives, man men, matrix matrices, person people,
  phenomenon phenomena, shelf shelves, thief thieves, tooth teeth, wife wives, woman women,

  aluminum aluminium, analyze analyse, authorize authorise, behavior behaviour, catalog catalogue,
  center centre, check cheque, color colour, defense defence, favor favour, fiber fibre,
  flavor flavour, gray grey, honor honour, jewelry jewellery, labor labour, license licence,
  liter litre, meter metre, minimize minimise, mold mould, neighbor neighbour, odor odour,
  offense offence, organize organise, practice practise, program programme, recognize recognise,
  theater theatre, tire tyre, unauthorized unauthorised`;
