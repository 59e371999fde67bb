// Every list in this file is model-written.

/** Interchangeable words and irregular inflections, one group between semicolons. */
export const EQUIVALENT_WORDS = `
  start begin began begun commence; end terminate termination expire expiration expiry finish conclude close;
  cancel cancellation; pay paid payment payable; buy bought purchase; sell sold; cost fee price;
  increase rise rose risen grow grew grown growth raise climb; happen occur;
  decrease fall fell fallen drop decline reduce reduction shrink shrank; repair fix; keep kept retain;
  notify notice notification; approve approval consent permission authorization; doctor physician;
  medicine medication drug; child children kid; employee worker staff; person people; man men;
  woman women; agreement contract; weigh weight; long length; wide width; deep depth; high height tall;
  year yearly annual annually annum yr; month monthly mo; week weekly; day daily; hour hourly;
  quarter quarterly; night nightly; cover coverage; steal stole stolen theft; lose lost loss;
  deliver delivery; store storage; use usage; send sent; write wrote written; build built; win won;
  choose chose chosen select; meet met; hold held; leave left; bring brought; speak spoke spoken;
  teach taught; spend spent; lead led; break broke broken; freeze froze frozen; wear wore worn;
  drive drove driven; eat ate eaten; die died death; become became; fail failure; apply application;
  respond response reply; submit submission; disclose disclosure; pregnant pregnancy; phone telephone;
  car vehicle; exam examination; extra additional; main primary; entire whole; ask request;
  immediately promptly; before prior; more greater; less fewer; maximum max; minimum min; help assist;
  typical typ; quantity qty; average avg; temperature temp; large big; larger bigger; largest biggest;
  add added; shake shook shaken; only solely exclusively; lend lent loan; fly flies flew flight; discard throw dispose`;

/** Words that a faithful paraphrase adds or omits without changing what it claims. */
export const GENERIC_WORDS = `
  take took taken make made give gave given get got receive provide offer come came go goes went run ran
  last say said state note mention list show shown indicate specify describe explain find found tell told
  include contain consist use set put call know known consider involve carry feature apply stand reach
  responsible responsibility amount total number figure value level period time date due rate result
  document passage text file source page section table report policy rule information detail point key
  summary answer following follow thing way type kind part other only all current currently now
  typically usually generally often specifically important main various several many well located
  scheduled held rated equal worth long old age aged advance able available eligible least most
  party happen away valid case some become doing done`;

/** Words on different sides of a slash exclude each other. */
export const OPPOSITE_WORDS = `
  increase gain higher more above over exceed improve / decrease lower less below under cut worsen;
  high highest / low lowest; maximum most / minimum least; before earlier / after later; early / late;
  start open / end stop shut; checkin / checkout; movein / moveout; fulltime / parttime;
  first / second / third / last final; previous / next;
  large larger largest big bigger biggest / small smaller smallest; longer longest / short shorter shortest;
  heavy heavier heaviest / lighter lightest; fast faster fastest quickly / slow slower slowest slowly;
  cheap cheaper cheapest / expensive; old older oldest / new newer newest young younger youngest;
  good better best / bad worse worst; strong stronger / weak weaker; hot warm / cold cool; wet damp / dry;
  profit gain win / lose; buy / sell; buyer / seller; import / export; input / output; add / remove;
  accept approve grant pass / reject deny refuse fail; enable / disable;  positive / negative;
  inside indoor internal interior / outside outdoor external exterior; public / private; full / empty partial;
  all / some most; same / different; always / sometimes rarely; common / rare; permanent / temporary; gross / net;
  automatic automatically / manually; fixed / variable; asset / liability; credit / debit;
  upper top / bottom; front / back rear; left / right; clockwise / counterclockwise anticlockwise;
  north northern / south southern / east eastern / west western; domestic / international;
  man male / woman female; adult / child; landlord lessor / tenant lessee; employer / employee;
  morning / afternoon / evening night; spring / summer / autumn / winter; weekday / weekend;
  hour / day / week / month / quarter / year; free / cost; due / issued dated;
  red / green / blue / yellow amber / orange / white / black`;

/** Rank two or more things, which no single cell or sentence about one of them supports. */
export const COMPARING_WORDS = `
  higher highest lower lowest larger largest bigger biggest smaller smallest longest shorter shortest
  heavier heaviest lighter lightest faster fastest slower slowest cheaper cheapest oldest newest
  youngest best worst worse strongest weakest`;
