/*
 * A unit is its canonical spelling, its plural, its other spellings and, after a ";", those of other
 * languages. A symbol such as "kg" is its own plural. A line without a comma lists several units
 * with regular plurals. The tags of a line follow a "|":
 * - container: it can follow a size, as in "400 g tin".
 * - portion: it measures what a recipe takes from a pack, so a price is for the pack.
 * - standalone: it needs neither a number nor "of", as in "pinch salt".
 * - trailing: it can follow the name, as in "2 garlic cloves".
 */

/** Small measures, whose default price basis is the whole amount. */
export const SMALL_MEASURES = `
  mg, mg, milligram, milligrams
  g, g, gr, gm, gms, gram, grams, gramme, grammes; gramm, gramos, gramas, grammi, г
  ml, ml, mls, milliliter, milliliters, millilitre, millilitres; мл
  cl, cl, centiliter, centiliters, centilitre, centilitres
  dl, dl, deciliter, deciliters, decilitre, decilitres
  oz, oz, ozs, ounce, ounces
  fl oz, fl oz, floz, fluid ounce, fluid ounces, fluid oz
  cup, cups, c, cupful, cupfuls | portion
  tbsp, tbsp, tbsps, tbs, tbl, tblsp, tb, tablespoon, tablespoons, tablespoonful, table spoon | portion
  tsp, tsp, tsps, teaspoon, teaspoons, teaspoonful, tea spoon | portion
  dessertspoon, dessertspoons, dsp, dstspn | portion
  spoon, spoons, spoonful, spoonfuls | portion
  pinch, pinches | standalone portion
  dash, dashes | standalone portion
`;

export const LARGE_MEASURES = `
  kg, kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes; кг
  lb, lb, lbs, pound, pounds
  l, l, lt, ltr, ltrs, liter, liters, litre, litres; litro, litros, litri, л
  pint, pints, pt, pts
  quart, quarts, qt, qts
  gallon, gallons, gal, gals
  m, m, meter, meters, metre, metres
  yard, yards, yd, yds
  dozen, dozen, dozens, doz | standalone
`;

/** Containers and pieces. These words also occur in names: "can opener", "garlic cloves". */
export const COUNT_UNITS = `
  ball bundle case crate ear glass head jug pair ream roll sheet tray
  bag bar block box carton container envelope jar pot pouch sachet tin tub tube | container
  bottle, bottles, btl; flasche, flaschen, bouteille, bouteilles, botella, botellas | container
  can, cans; dosen, lata, latas | container
  loaf, loaves | container
  pack, packs, pk, pks; packung, packungen, paquet, paquets, paquete, paquetes | container
  package, packages, pkg, pkgs | container
  packet, packets, pkt, pkts | container
  piece, pieces, pc, pcs; stk, stück, stuks, szt, шт, 個, 本 | container
  punnet | container standalone
  cube scoop stem strip | portion
  drop handful knob splash | portion standalone
  sprig | portion standalone trailing
  clove rasher rib slice stalk wedge | portion trailing
  bunch | standalone
  bulb stick | trailing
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
