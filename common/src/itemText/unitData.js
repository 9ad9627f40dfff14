/*
 * Each line is one unit: its canonical spelling, its plural, then its other spellings.
 * A symbol such as "kg" is its own plural.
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
  cup, cups, c, cupful, cupfuls
  tbsp, tbsp, tbsps, tbs, tbl, tblsp, tb, tablespoon, tablespoons, tablespoonful, table spoon
  tsp, tsp, tsps, teaspoon, teaspoons, teaspoonful, tea spoon
  dessertspoon, dessertspoons, dsp, dstspn
  spoon, spoons, spoonful, spoonfuls
  pinch, pinches
  dash, dashes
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
  bag, bags
  ball, balls
  bar, bars
  block, blocks
  bottle, bottles, btl
  box, boxes
  bulb, bulbs
  bunch, bunches
  bundle, bundles
  can, cans
  carton, cartons
  case, cases
  clove, cloves
  container, containers
  crate, crates
  cube, cubes
  drop, drops
  ear, ears
  envelope, envelopes
  glass, glasses
  handful, handfuls
  head, heads
  jar, jars
  jug, jugs
  knob, knobs
  loaf, loaves
  pack, packs, pk, pks
  package, packages, pkg, pkgs
  packet, packets, pkt, pkts
  pair, pairs
  piece, pieces, pc, pcs
  pot, pots
  pouch, pouches
  punnet, punnets
  rasher, rashers
  ream, reams
  rib, ribs
  roll, rolls
  sachet, sachets
  scoop, scoops
  sheet, sheets
  slice, slices
  splash, splashes
  sprig, sprigs
  stalk, stalks
  stem, stems
  stick, sticks
  strip, strips
  tin, tins
  tray, trays
  tub, tubs
  tube, tubes
  wedge, wedges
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
