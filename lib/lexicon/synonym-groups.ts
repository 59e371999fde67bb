/**
 * Everyday words beside the formal words that documents use for them, one group per line. The list
 * is model-written. Words are compared by stem, and a word can be in several groups.
 */
export const SYNONYM_GROUPS = `
  end cancel terminate termination cancellation quit stop
  quit resign resignation leave withdraw drop
  fire dismiss dismissal terminate layoff
  start begin commence effective
  expire expiration expiry lapse valid
  renew renewal extend extension
  fix repair maintain maintenance service
  broken broke break defective faulty malfunction failure damage
  cost fee price charge rate premium
  pay paid payment owe due payable remit
  salary wage pay paid earn compensation income
  refund reimburse reimbursement repay return
  money funds amount cash
  fine penalty surcharge fee
  discount cheaper reduction rebate savings
  bill invoice statement
  buy bought purchase order
  sell sold sale
  borrow lend loan
  raise increase rise higher
  lower reduce decrease cut
  late overdue delay delinquent tardy
  deadline due cutoff
  early advance prior
  allow permit permission consent approval authorize
  ban forbid prohibit prohibited restrict
  require mandatory obligation compulsory
  rule policy regulation requirement
  notify notice inform report warn
  contact call phone telephone reach
  ask request apply application
  send submit mail deliver
  change modify amend alter alteration adjust
  swap replace replacement exchange substitute
  move relocate relocation vacate
  live reside occupy residence
  home house apartment premises dwelling residence
  landlord owner lessor
  tenant renter lessee resident
  sublet sublease assign
  guest visitor friend visit
  enter entry access
  boss manager supervisor
  job employment position role work
  worker employee staff personnel
  company employer business firm
  vacation holiday leave pto
  sick ill illness medical unwell
  doctor physician clinician
  medicine medication drug prescription pill
  hurt injury injure harm
  die death deceased bereavement funeral
  baby infant newborn birth parental maternity pregnant
  kid child children minor dependent son daughter
  wife husband spouse partner
  mom dad mother father parent guardian
  family relative household
  dog cat pet animal
  car vehicle automobile auto truck
  crash accident collision wreck
  steal stole stolen theft rob burglary
  lose lost loss missing misplace
  cover coverage insure insurance
  warranty guarantee
  responsible liable liability fault
  sue lawsuit litigation court dispute arbitration
  lawyer attorney counsel
  complain complaint grievance appeal dispute
  contract agreement
  secret confidential private proprietary
  share disclose disclosure reveal
  keep retain store storage
  delete erase remove destroy
  trash garbage rubbish waste dispose disposal discard
  clean wash rinse wipe
  smell odor stink
  noise loud noisy quiet sound
  smoke vape cigarette tobacco
  alcohol beer wine liquor
  food meal lunch snack eat dinner breakfast
  drink beverage
  clothes clothing wear attire dress
  shoe footwear
  bag luggage baggage suitcase
  trip travel journey
  book reserve reservation appointment
  pause freeze suspend suspension hold
  postpone reschedule defer
  miss skip absent absence attendance
  teacher professor instructor lecturer
  class course lecture lesson
  test exam examination quiz
  homework assignment coursework
  grade mark score
  cheat plagiarism misconduct dishonesty
  check inspect inspection verify examine
  proof evidence receipt documentation
  id identification passport license
  help assist assistance support
  problem issue error trouble fault
  danger dangerous hazard safe safety warning
  urgent emergency
  install installation setup
  power electricity electric electrical voltage
  internet wifi broadband network
  computer laptop device equipment
  big large size dimension
  heavy weigh weight
  hot cold warm temperature heat
  fast quick speed rapid
  far distance
  old age
  maximum max limit cap exceed
  minimum min least
  yearly annual annually year
  daily day
  weekend saturday sunday
  night overnight evening
  open close hours
  join enroll register registration signup
  qualify eligible eligibility entitled
  choose pick select
  use usage operate
  picture photo photograph image
`;
