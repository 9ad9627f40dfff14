/*
 * Each line is one unit: its canonical spelling, its plural, then its other spellings.
 * A symbol such as "kg" is its own plural. Its tags, if any, follow a "|":
 * - cooking: only recipes use it.
 * - container: it can follow a size, as in "400 g tin".
 * - standalone: it needs neither a number nor "of", as in "pinch salt".
 * - trailing: it can follow the name, as in "2 garlic cloves".
 */

/** Small measures, whose default price basis is the whole amount. */
export const SMALL_MEASURES = `
  mg, mg, milligram, milligrams
  g, g, gr, gm, gms, gram, grams, gramme, grammes, г
  ml, ml, mls, milliliter, milliliters, millilitre, millilitres, мл
  cl, cl, centiliter, centiliters, centilitre, centilitres
  dl, dl, deciliter, deciliters, decilitre, decilitres
  oz, oz, ozs, ounce, ounces
  fl oz, fl oz, floz, fluid ounce, fluid ounces, fluid oz
  cup, cups, c, cupful, cupfuls | cooking
  tbsp, tbsp, tbsps, tbs, tbl, tblsp, tb, tablespoon, tablespoons, tablespoonful, table spoon | cooking
  tsp, tsp, tsps, teaspoon, teaspoons, teaspoonful, tea spoon | cooking
  dessertspoon, dessertspoons, dsp, dstspn | cooking
  spoon, spoons, spoonful, spoonfuls
  pinch, pinches | cooking standalone
  dash, dashes | cooking standalone
`;

export const LARGE_MEASURES = `
  kg, kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes, кг
  lb, lb, lbs, pound, pounds
  l, l, lt, ltr, ltrs, liter, liters, litre, litres, л
  pint, pints, pt, pts
  quart, quarts, qt, qts
  gallon, gallons, gal, gals
  m, m, meter, meters, metre, metres
  yard, yards, yd, yds
  dozen, dozen, dozens, doz
`;

/** Containers and pieces. These words also occur in names: "can opener", "garlic cloves". */
export const COUNT_UNITS = `
  bag, bags | container
  ball, balls
  bar, bars | container
  block, blocks | container
  bottle, bottles, btl | container
  box, boxes | container
  bulb, bulbs | trailing
  bunch, bunches | standalone
  bundle, bundles
  can, cans | container
  carton, cartons | container
  case, cases
  clove, cloves | trailing
  container, containers | container
  crate, crates
  cube, cubes
  drop, drops | standalone
  ear, ears
  envelope, envelopes | container
  glass, glasses
  handful, handfuls | standalone
  head, heads
  jar, jars | container
  jug, jugs
  knob, knobs | standalone
  loaf, loaves | container
  pack, packs, pk, pks | container
  package, packages, pkg, pkgs | container
  packet, packets, pkt, pkts | container
  pair, pairs
  piece, pieces, pc, pcs | container
  pot, pots | container
  pouch, pouches | container
  punnet, punnets | container standalone
  rasher, rashers | trailing
  ream, reams
  rib, ribs | trailing
  roll, rolls
  sachet, sachets | container
  scoop, scoops
  sheet, sheets
  slice, slices | trailing
  splash, splashes | standalone
  sprig, sprigs | standalone trailing
  stalk, stalks | trailing
  stem, stems
  stick, sticks | trailing
  strip, strips
  tin, tins | container
  tray, trays
  tub, tubs | container
  tube, tubes | container
  wedge, wedges | trailing
`;

/**
 * The units that are common on lists, in their spoken spelling and in descending order of
 * frequency. Speech and handwriting recognition are limited to these.
 */
export const FREQUENT_UNIT_WORDS = `
  bottle pound bag can pack gram box liter kilo loaf gallon jar cup bunch ounce carton packet pair
  pint tin roll kilogram tub head bar milliliter slice tube case quart stick piece block clove
  tablespoon teaspoon meter dozen milligram
`;
