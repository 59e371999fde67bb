/** Each line is a canonical name followed by its lower-case spellings. A plural "s" is implied. */
const UNIT_SPELLINGS = `
  second sec
  minute min
  hour hr
  day
  workday businessday workingday
  week wk
  month mo
  year yr
  decade
  century centuries
  ms millisecond
  % percent pct
  $ dollar usd
  € euro eur
  £ gbp
  ¥ yen jpy yuan cny rmb
  ₹ rupee inr
  chf franc
  cad
  aud
  cent
  ug mcg microgram
  mg milligram
  g gram
  kg kilogram kilo
  lb pound
  oz ounce
  ton tonne
  mm millimeter millimetre
  cm centimeter centimetre
  m meter metre
  km kilometer kilometre
  inch inches
  ft foot feet
  yd yard
  mile mi
  acre
  hectare
  mL ml milliliter millilitre
  dL dl
  L liter litre
  gallon gal
  teaspoon tsp
  tablespoon tbsp
  cup
  V volt vdc vac
  mV millivolt
  A amp ampere
  mA milliamp milliampere
  uA microamp microampere
  W watt
  kW kilowatt kw
  MW megawatt
  Wh watt-hour
  kWh kilowatt-hour kwh
  Hz hertz
  kB kilobyte
  MB megabyte
  GB gigabyte
  TB terabyte
  dB decibel dba
  °C celsius centigrade
  °F fahrenheit
  ° degree
  kcal calorie
  bar
  psi
  rpm
  mph
  gpm
  ppm
  mmhg
  iu`;

const UNITS_BY_SPELLING = new Map(
  UNIT_SPELLINGS.trim()
    .split(/\s*\n\s*/)
    .flatMap((line) => {
      const spellings = line.split(' ');
      return spellings.map((spelling) => [spelling, spellings[0]] as const);
    }),
);

// Letter case matters in symbols: mW is not MW.
const SYMBOL_PATTERN = /^[pnumkMGT]?(?:V|VA|A|W|Wh|Ah|Hz|Pa|Nm|J|F|Ω|B|L|mol|bps)$|^[nu][gms]$/;
const UNITS_BY_SYMBOL = new Map([
  ['h', 'hour'],
  ['s', 'second'],
  ['l', 'L'],
  ['C', '°C'],
  ['F', '°F'],
  ['KB', 'kB'],
]);

const DIMENSIONS = {
  duration: 'ms second minute hour day workday week month year decade century',
  money: '$ € £ ¥ ₹ chf cad aud cent',
  temperature: '°C °F',
  mass: 'ug mg g kg lb oz ton',
  length: 'mm cm m km inch ft yd mile',
};
const DIMENSIONS_BY_UNIT = new Map(
  Object.entries(DIMENSIONS).flatMap(([dimension, units]) =>
    units.split(' ').map((unit) => [unit, dimension] as const),
  ),
);

/** Returns the canonical name of a unit such as "hrs", "µA" or "mg/dL", or null for another word. */
export function parseUnit(text: string): string | null {
  if (text.includes('/')) {
    const units = text.split('/').map(parseUnit);
    return units.includes(null) ? null : units.join('/');
  }
  if (/[²³]$/.test(text)) {
    // After any unit but a length, a superscript is a footnote marker.
    const unit = parseUnit(text.slice(0, -1));
    return unit && getUnitDimension(unit) === 'length' ? unit + text.slice(-1) : unit;
  }
  const symbol = text.replace(/[µμ]/, 'u');
  const spelling = symbol.toLowerCase();
  return (
    UNITS_BY_SYMBOL.get(symbol) ??
    (SYMBOL_PATTERN.test(symbol) ? symbol : null) ??
    UNITS_BY_SPELLING.get(symbol) ??
    (spelling.length > 1 ? UNITS_BY_SPELLING.get(spelling) : null) ??
    (spelling.length > 2 ? UNITS_BY_SPELLING.get(spelling.replace(/s$/, '')) : null) ??
    null
  );
}

/** Returns what `unit` measures. A unit that has no relatives is its own dimension. */
export function getUnitDimension(unit: string): string {
  return DIMENSIONS_BY_UNIT.get(unit) ?? unit;
}
