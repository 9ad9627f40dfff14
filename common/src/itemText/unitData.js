/*
 * Each line is one unit: its canonical spelling, its plural, then its other spellings.
 * A symbol such as "kg" is its own plural. Its tags, if any, follow a "|":
 * - cooking: only recipes use it.
 * - container: it can follow a size, as in "400 g tin".
 * - portion: it measures what a recipe takes from a pack, so a price is for the pack.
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
  cup, cups, c, cupful, cupfuls | cooking portion
  tbsp, tbsp, tbsps, tbs, tbl, tblsp, tb, tablespoon, tablespoons, tablespoonful, table spoon | cooking portion
  tsp, tsp, tsps, teaspoon, teaspoons, teaspoonful, tea spoon | cooking portion
  dessertspoon, dessertspoons, dsp, dstspn | cooking portion
  spoon, spoons, spoonful, spoonfuls | portion
  pinch, pinches | cooking standalone portion
  dash, dashes | cooking standalone portion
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
  clove, cloves | trailing portion
  container, containers | container
  crate, crates
  cube, cubes | portion
  drop, drops | standalone portion
  ear, ears
  envelope, envelopes | container
  glass, glasses
  handful, handfuls | standalone portion
  head, heads
  jar, jars | container
  jug, jugs
  knob, knobs | standalone portion
  loaf, loaves | container
  pack, packs, pk, pks | container
  package, packages, pkg, pkgs | container
  packet, packets, pkt, pkts | container
  pair, pairs
  piece, pieces, pc, pcs | container
  pot, pots | container
  pouch, pouches | container
  punnet, punnets | container standalone
  rasher, rashers | trailing portion
  ream, reams
  rib, ribs | trailing portion
  roll, rolls
  sachet, sachets | container
  scoop, scoops | portion
  sheet, sheets
  slice, slices | trailing portion
  splash, splashes | standalone portion
  sprig, sprigs | standalone trailing portion
  stalk, stalks | trailing portion
  stem, stems | portion
  stick, sticks | trailing
  strip, strips | portion
  tin, tins | container
  tray, trays
  tub, tubs | container
  tube, tubes | container
  wedge, wedges | trailing portion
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
