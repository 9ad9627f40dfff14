/*
 * Each line is a kind of product under all of its names, then a colon, then the varieties and
 * brands that a receipt may print without any of those names.
 */
export const PRODUCT_KINDS = `
  milk: homogenized, homo, lactaid, fairlife, cravendale
  cheese, käse: cheddar, mozzarella, parmesan, parmigiano, gouda, edam, emmental, emmentaler, brie, camembert, feta, provolone, havarti, gruyere, colby, monterey jack, pepper jack, red leicester, babybel, cathedral city, leerdammer
  cream cheese, soft cheese, frischkäse: philadelphia, boursin
  yogurt, yoghurt, joghurt: chobani, yoplait, activia, fage, oikos, danone, dannon, skyr
  butter: lurpak, kerrygold, land o lakes
  margarine, spread: flora, becel, country crock, rama
  creamer: coffee mate, half half
  bread, loaf, brot: sourdough, baguette, ciabatta, bloomer, hovis, warburtons, kingsmill, toast
  rolls, buns, baps, brötchen, semmeln:
  tortillas, wraps:
  pasta, noodles, nudeln, nudel: spaghetti, penne, fusilli, macaroni, rigatoni, linguine, farfalle, tagliatelle, rotini, fettuccine, barilla
  rice, reis: basmati, arborio, uncle bens
  cereal, müsli, muesli: cheerios, corn flakes, weetabix, special k, froot loops, rice krispies, shreddies, raisin bran, granola, kelloggs
  oats, oatmeal, porridge, haferflocken:
  ketchup, catsup:
  mayonnaise, mayo: hellmanns, miracle whip
  jam, jelly, preserves, marmelade, konfitüre: smuckers, bonne maman
  peanut butter: jif, skippy
  pasta sauce, tomato sauce, marinara: prego, ragu, dolmio, passata
  hot sauce, chilli sauce, chili sauce: tabasco, sriracha, cholula
  stock, broth, bouillon, brühe: oxo
  chickpeas, garbanzo:
  chips, crisps, potato chips: lays, pringles, ruffles, doritos, tostitos, walkers
  cookies, biscuits, kekse: oreo, chips ahoy, digestives, hobnobs, shortbread, mcvities, leibniz
  crackers: ritz, triscuit, cheez it, wheat thins, saltines, goldfish
  chocolate, chocolate bar, schokolade, schoko: cadbury, hersheys, lindt, milka, ritter sport, toblerone, kitkat, snickers, twix, ghirardelli, tafel
  candy, sweets, gummies, gummy bears, gummibärchen, süßigkeiten: haribo, skittles, starburst, twizzlers
  gum, chewing gum, kaugummi: wrigleys, trident, orbit
  ice cream, eis: haagen dazs, ben jerrys, breyers, magnum, gelato
  fries, french fries, oven chips, pommes:
  pizza: digiorno, ristorante
  soda, pop, soft drink, fizzy drink, limonade: coke, cola, pepsi, sprite, fanta, dr pepper, mountain dew, ginger ale, root beer, canada dry, crush
  coke, cola, coca cola:
  water, wasser: evian, dasani, aquafina, volvic, smartwater, poland spring, vittel
  sparkling water, seltzer, club soda, soda water, sprudel: perrier, pellegrino, la croix, lacroix, bubly, topo chico
  juice, saft: tropicana, minute maid
  orange juice, oj, orangensaft:
  energy drink: red bull, monster, rockstar, celsius
  sports drink: gatorade, powerade, lucozade, bodyarmor
  coffee, kaffee: espresso, nescafe, folgers, lavazza, nespresso, maxwell house, k cups, dallmayr
  tea, tea bags, tee: earl grey, twinings, tetley, lipton, pg tips, chai, teekanne
  iced tea, ice tea, eistee: snapple, nestea, lipton, pure leaf
  beer, bier: lager, ipa, ale, stout, pilsner, pils, budweiser, bud light, coors, heineken, corona, guinness, stella artois, modelo, becks
  wine, wein: merlot, cabernet, chardonnay, sauvignon, pinot, riesling, shiraz, malbec, rioja, zinfandel
  sparkling wine, champagne, sekt: prosecco, cava, spumante, cremant
  vodka, wodka: absolut, smirnoff
  whisky, whiskey: bourbon, scotch, jack daniels, jameson
  chicken, hähnchen, huhn: drumsticks
  ground beef, minced beef, beef mince, mince, hamburger meat, hackfleisch: ground chuck
  steak: ribeye, sirloin, striploin
  sausages, wurst, würstchen: bratwurst, chorizo, kielbasa, chipolatas
  hot dogs, franks, wieners, frankfurters:
  fish, fisch: salmon, cod, tilapia, haddock, trout, pollock, lachs
  shrimp, prawns, garnelen:
  apples, äpfel: gala, fuji, honeycrisp, granny smith, braeburn, pink lady
  oranges: navel
  mandarins, clementines, satsumas, tangerines, easy peelers:
  potatoes, kartoffeln: russet, yukon, maris piper
  sweet potatoes, yams:
  lettuce, salad, salat: romaine, iceberg, little gem, spring mix
  mushrooms, pilze, champignons: cremini, portobello, shiitake
  scallions, green onions, spring onions:
  zucchini, courgettes:
  eggplant, aubergine:
  cilantro, coriander:
  arugula, rocket, rucola:
  bell peppers, capsicum:
  toilet paper, toilet roll, toilet tissue, bath tissue, loo roll, tp, toilettenpapier, klopapier: charmin, cottonelle, andrex, angel soft, quilted northern
  paper towels, kitchen roll, kitchen towel, küchenrolle: bounty, brawny, scott towels
  tissues, taschentücher: kleenex, tempo
  trash bags, garbage bags, bin bags, bin liners, refuse sacks, müllbeutel: hefty
  foil, aluminum foil, tin foil, alufolie: reynolds wrap
  plastic wrap, cling film, frischhaltefolie: saran
  freezer bags, sandwich bags, zip bags: ziploc
  laundry detergent, detergent, washing powder, waschmittel: tide, persil, ariel, purex
  fabric softener, fabric conditioner, weichspüler: downy, lenor
  dish soap, washing up liquid, dishwashing liquid, spülmittel: dawn, palmolive, fairy liquid, pril
  dishwasher tablets, dishwasher pods, dishwasher detergent: cascade, somat
  cleaner, cleaning spray, disinfectant, reiniger: lysol, windex, dettol, mr clean, pine sol
  bleach: clorox, domestos
  toothpaste, zahnpasta, zahncreme: colgate, crest, sensodyne, aquafresh, elmex
  mouthwash: listerine
  shampoo: head shoulders, pantene
  body wash, shower gel, duschgel:
  deodorant, antiperspirant, deo: rexona, speed stick
  razors, razor blades: gillette, schick
  tampons: tampax
  diapers, nappies, windeln: pampers, huggies
  band aids, bandages, plasters, pflaster: elastoplast
  ibuprofen: advil, motrin, nurofen
  acetaminophen, paracetamol: tylenol, panadol
  batteries, batterien: duracell, energizer
  cat food, katzenfutter: whiskas, friskies, fancy feast, sheba, meow mix
  dog food, hundefutter: pedigree, dog chow
`;

/** Words that describe a product. A receipt often omits them, and alone they identify nothing. */
export const DESCRIPTIVE_WORDS = `
  organic fresh frozen large small medium mini big whole low fat free range light lite diet zero
  natural plain original classic regular extra mild sliced slices diced chopped cut shredded grated
  ripe raw canned tinned dried red green white yellow black brown pack bag box bottle can tin jar
  bunch pint loose seedless boneless skinless salted unsalted sweetened unsweetened bio frisch frische
`;

/** Like produce and spices, these name a flavor when they follow a product: "YOGURT HONEY". */
export const FLAVOR_WORDS =
  'almond bacon bean caramel cheese chicken chip chocolate honey peanut raisin vinegar';
