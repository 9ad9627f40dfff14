export const HOUSEHOLD = {
  staple: `
    Toilet paper 🧻, Paper towels 🧻, Dish soap 🧴, Laundry detergent 🧺, Trash bags 🗑️,
    Bin bags 🗑️, Sponges 🧽, Tissues, Washing-up liquid 🧴
  `,
  common: `
    Toilet roll 🧻, Kitchen roll 🧻, Dishwasher tablets, Dishwasher detergent, Detergent,
    Fabric softener, Washing powder, Dryer sheets, Bleach, All-purpose cleaner, Glass cleaner,
    Toilet cleaner, Disinfecting wipes, Stain remover, Aluminum foil, Tin foil, Foil, Plastic wrap,
    Cling film, Parchment paper, Baking paper, Sandwich bags, Freezer bags, Ziploc bags,
    Garbage bags 🗑️, Napkins, Air freshener, Candles 🕯️, Matches, Rubber gloves 🧤,
    Coffee filters, Towels, Broom 🧹, Mop, Cleaning supplies 🧽, Kleenex
  `,
  occasional: `
    Loo roll, Bin liners, Compost bags, Wax paper, Greaseproof paper, Aluminium foil, Saran wrap,
    Storage bags, Plastic bags, Paper bags, Shopping bags, Dishwasher pods, Dishwasher salt,
    Rinse aid, Dish detergent, Laundry pods, Laundry soap, Fabric conditioner, Spray starch, Borax,
    Ammonia, Cleaner, Cleanser powder, Bathroom cleaner, Kitchen cleaner, Oven cleaner,
    Floor cleaner, Carpet cleaner, Drain cleaner, Window cleaner, Surface spray, Disinfectant,
    Degreaser, Descaler, Limescale remover, Mold remover, Furniture polish, Shoe polish, Windex,
    Lysol, Clorox, Febreze, Swiffer, Magic eraser, Scouring pads, Scourers, Steel wool, Scrub brush,
    Dish brush, Toilet brush, Dishcloths, Microfiber cloths, Cloths, Rags, Duster, Dustpan,
    Bucket 🪣, Squeegee, Vacuum, Vacuum cleaner, Vacuum bags, Lint roller, Mothballs, Fly spray,
    Fly swatter, Ant traps, Mouse traps, Lighter, Firelighters, Firewood 🪵, Kindling, Tea lights,
    Incense, Diffuser, Water filter,

    Frying pan 🍳, Pans, Pots, Saucepan, Skillet, Wok, Dutch oven, Stockpot, Roasting tin,
    Baking sheet, Baking tray, Baking dish, Casserole dish, Cake tin, Muffin tin, Cupcake liners,
    Cooling rack, Ramekins, Mixing bowl, Measuring cups, Measuring spoons, Kitchen scale,
    Rolling pin, Cookie cutters, Piping bags, Cutting board, Chopping board, Knives 🔪,
    Knife sharpener, Forks, Spoons 🥄, Teaspoons, Chopsticks 🥢, Cutlery, Silverware, Utensils,
    Spatula, Whisk, Tongs, Ladle, Peeler, Grater, Masher, Colander, Sieve, Strainer, Funnel,
    Garlic press, Can opener, Bottle opener, Corkscrew, Pepper mill, Mortar and pestle,
    Salad spinner, Meat thermometer, Timer, Skewers, Toothpicks, Cheesecloth, Plates 🍽️, Bowls,
    Cups, Mugs, Wine glasses, Drinking glasses, Tumblers, Dishes, Platters, Trays, Pitcher, Jug,
    Teapot 🫖, French press, Jars 🫙, Mason jars, Lids, Containers, Tupperware, Lunch box,
    Ice cube tray, Dish rack, Tea towels, Dish towels, Oven mitts, Oven gloves, Pot holders, Apron,
    Placemats, Coasters, Trivet,

    Kettle, Toaster, Blender, Food processor, Juicer, Coffee maker, Coffee grinder, Slow cooker,
    Pressure cooker, Rice cooker, Air fryer, Microwave, Oven, Stove, Fridge, Refrigerator, Freezer,
    Dishwasher, Washing machine, Dryer, Iron, Ironing board, Fan, Heater, Humidifier, Dehumidifier,
    Air purifier, Air conditioner, Sewing machine,

    Bath towels, Hand towels, Washcloths, Bath mat, Shower curtain, Soap dispenser, Sheets 🛏️,
    Bed sheets, Pillows, Pillowcases, Duvet, Duvet cover, Comforter, Quilt, Blanket, Bedding,
    Linens, Mattress, Mattress protector, Cushions, Curtains, Blinds, Rug, Doormat, Lamp, Lampshade,
    Mirror, Clock, Alarm clock ⏰, Vase, Picture frames 🖼️, Hangers, Clothespins, Pegs, Clothesline,
    Drying rack, Laundry basket 🧺, Hamper, Baskets, Storage bins, Boxes 📦, Trash can, Bin,
    Shoe rack, Chairs 🪑, Table, Stool, Sofa, Couch, Bed, Dresser, Wardrobe, Bookcase, Furniture,
    Sewing kit, Needles, Thread 🧵, Safety pins
  `,
};
