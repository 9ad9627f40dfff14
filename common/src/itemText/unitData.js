/**
 * A unit is its canonical spelling, its plural, its other spellings and, after a ";", those of other
 * languages. A symbol such as "kg" is its own plural. A line without a comma lists several units
 * with regular plurals. The tags of a line follow a "|":
 * - small, large: it is a measure. The default price of a small one is for the whole amount. Any
 *   other unit is a container or a piece, and also occurs in names: "can opener", "garlic cloves".
 * - container: it can follow a size, as in "400 g tin".
 * - portion: it measures what a recipe takes from a pack, so a price is for the pack.
 * - standalone: it needs neither a number nor "of", as in "pinch salt".
 * - trailing: it can follow the name, as in "2 garlic cloves".
 */
export const UNIT_TABLE = `
  mg, mg, milligram, milligrams | small
  g, g, gr, gm, gms, gram, grams, gramme, grammes; gramm, gramos, gramas, grammi, г | small
  ml, ml, mls, milliliter, milliliters, millilitre, millilitres; мл | small
  cl, cl, centiliter, centiliters, centilitre, centilitres | small
  dl, dl, deciliter, deciliters, decilitre, decilitres | small
  oz, oz, ozs, ounce, ounces | small
  fl oz, fl oz, floz, fluid ounce, fluid ounces, fluid oz | small
  cup, cups, c, cupful, cupfuls | small portion
  tbsp, tbsp, tbsps, tbs, tbl, tblsp, tb, tablespoon, tablespoons, tablespoonful, table spoon | small portion
  tsp, tsp, tsps, teaspoon, teaspoons, teaspoonful, tea spoon | small portion
  dessertspoon, dessertspoons, dsp, dstspn | small portion
  spoon, spoons, spoonful, spoonfuls | small portion
  pinch dash | small standalone portion
  kg, kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes; chilo, quilo, кг | large
  lb, lb, lbs, pound, pounds | large
  l, l, lt, ltr, ltrs, liter, liters, litre, litres; litro, litros, litri, л | large
  pint, pints, pt, pts | large
  quart, quarts, qt, qts | large
  gallon, gallons, gal, gals | large
  m, m, meter, meters, metre, metres | large
  yard, yards, yd, yds | large
  dozen, dozen, dozens, doz | large standalone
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
