export const SNACKS = {
  staple: `
    Chips 🥔, Crisps 🥔, Chocolate 🍫, Cookies 🍪, Crackers 🍘, Biscuits 🍪, Snacks 🍿, Nuts 🥜
  `,
  common: `
    Popcorn 🍿, Pretzels 🥨, Tortilla chips 🌽, Potato chips 🥔, Granola bars 🍫, Protein bars 🍫,
    Cereal bars 🍫, Candy 🍬, Sweets 🍬, Dark chocolate 🍫, Almonds 🌰, Peanuts 🥜, Cashews 🥜,
    Walnuts 🌰, Pecans 🌰, Pistachios 🥜, Raisins 🍇, Trail mix 🥜, Dried fruit 🍇, Gum 🍬,
    Chewing gum 🍬, Rice cakes 🍘, Fruit snacks 🍬, Marshmallows 🍡, Oreos 🍪, Beef jerky 🥩
  `,
  occasional: `
    Corn chips, Pita chips, Banana chips, Nachos, Doritos, Pringles, Cheetos, Cheese puffs,
    Pork rinds, Pork scratchings, Prawn crackers, Bombay mix, Snack mix, Veggie straws, Jerky,
    Biltong, Goldfish crackers, Graham crackers, Saltines, Ritz, Cheez-Its, Triscuits, Crispbread,
    Oatcakes, Melba toast, Energy bars, Chocolate chip cookies, Digestives, Hobnobs, Custard creams,
    Jaffa Cakes, Shortbread, Gingersnaps, Biscotti, Amaretti, Wafers, Stroopwafels, Fig rolls,

    Mixed nuts, Hazelnuts, Macadamias, Brazil nuts, Chestnuts 🌰, Pumpkin seeds, Sunflower seeds,
    Pepitas, Sultanas, Currants, Prunes, Dried apricots, Dried cranberries, Dried mango,
    Goji berries, Fruit leather,

    Milk chocolate, White chocolate, Chocolate bars, Candy bars, Truffles, Pralines, Bonbons, Fudge,
    Toffee, Caramel, Butterscotch, Nougat, Brittle, Halva, Turkish delight, Licorice, Liquorice,
    Lollipops 🍭, Gummies, Gummy bears, Jelly beans, Wine gums, Candy canes, Cotton candy,
    Easter eggs, Peanut butter cups, M&M's, Skittles, Snickers, Kit Kat, Haribo, Maltesers,
    Breath mints, Treats,

    Tostitos, Fritos, Lay's, Ruffles, Takis, Sun Chips, Wotsits, Quavers, Hula Hoops, Monster Munch,
    Twiglets, Chex Mix, Wheat Thins, Ryvita, Clif bars, Kind bars, Belvita, Chips Ahoy, Biscoff,
    Rich Tea, Jammie Dodgers, Tim Tams, Twinkies, Pocky, Twix, Reese's, Hershey's, Cadbury,
    Toblerone, Lindt, Kinder, Smarties, Starburst, Twizzlers, Mentos, Altoids, Taffy, Gumdrops,
    Candy corn, Kettle corn, Nibbles
  `,
};
