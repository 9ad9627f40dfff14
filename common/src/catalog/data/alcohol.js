export const ALCOHOL = {
  staple: `
    Beer 🍺, Wine 🍷
  `,
  common: `
    Red wine 🍷, White wine 🥂, Prosecco 🍾, Champagne 🍾, Rosé 🍷, Vodka 🍸, Gin 🍸, Rum 🍹,
    Whiskey 🥃, Whisky 🥃, Tequila 🥃, Cider 🍺, Lager 🍺, Bourbon 🥃, Hard seltzer 🍹
  `,
  occasional: `
    Ale, Pale ale, IPA, Stout, Porter, Pilsner, Guinness, Craft beer, Shandy, Keg, Mead,
    Sparkling wine, Cava, Merlot, Cabernet Sauvignon, Cabernet, Pinot noir, Pinot grigio,
    Chardonnay, Sauvignon blanc, Riesling, Malbec, Shiraz, Rioja, Chianti, Zinfandel, Moscato,
    Bordeaux, Burgundy, Mulled wine, Sangria, Port, Sherry, Marsala, Madeira, Vermouth, Sake, Soju,

    Scotch, Brandy, Cognac, Armagnac, Calvados, Mezcal, Cachaça, Pisco, Grappa, Ouzo, Absinthe,
    Schnapps, Kirsch, Liqueur, Amaretto, Baileys, Irish cream, Kahlúa, Cointreau, Triple sec,
    Grand Marnier, Curaçao, Crème de cassis, Limoncello, Sambuca, Aperol, Campari, Pimm's, Bitters,
    Cocktails, Margarita mix, Liquor, Spirits, Booze, Alcohol,

    Budweiser, Bud Light, Coors, Heineken, Corona, Stella, Modelo, Peroni, White Claw, Smirnoff,
    Bacardi, Jack Daniel's, Jameson, Malibu, Jägermeister, Martini, Pernod, Pastis, Chartreuse,
    Drambuie, Frangelico, Aquavit, Tempranillo, Syrah, Beaujolais, Perry
  `,
};
