export const BEVERAGES = {
  staple: `
    Coffee ☕, Tea 🍵, Orange juice 🧃, Water 💧, Juice 🧃, Soda 🥤
  `,
  common: `
    Sparkling water 💧, Bottled water 💧, Apple juice 🧃, Tea bags 🍵, Green tea 🍵, Coffee beans ☕,
    Ground coffee ☕, Instant coffee ☕, Coffee pods ☕, Coke 🥤, Diet Coke 🥤, Cola 🥤, Lemonade 🍋,
    Iced tea 🥤, Hot chocolate ☕, Energy drinks 🥤, Sports drinks 🥤, Gatorade 🥤, Ginger ale 🥤,
    Tonic water 🫧, Seltzer 🫧, Soft drinks 🥤, Drinks 🥤, Juice boxes 🧃, Cranberry juice 🧃,
    Coconut water 🥥, Kombucha 🍵, Smoothies 🥤, OJ 🧃
  `,
  occasional: `
    Decaf, Espresso, Cold brew, Iced coffee, Latte, Cappuccino, K-Cups, Nespresso capsules,
    Black tea, Herbal tea, Peppermint tea, Chamomile, Earl Grey, Oolong, Rooibos, Chai, Matcha,
    Yerba mate, Bubble tea 🧋, Hot cocoa, Horlicks, Ovaltine,

    Mineral water, Spring water, Distilled water, Soda water, Club soda, Tonic, Pop, Fizzy drinks,
    Coca-Cola, Pepsi, Sprite, Fanta, Dr Pepper, Mountain Dew, Red Bull, Lucozade, Ribena, La Croix,
    Root beer, Ginger beer, Cream soda, Grape juice, Grapefruit juice, Pineapple juice,
    Tomato juice, Nectar, Apple cider, Orange squash, Cordial, Limeade, Punch, Kool-Aid, Horchata,
    Drink mix, Mixers, Grenadine, Beverages,

    7 Up, Irn-Bru, Schweppes, Perrier, San Pellegrino, Powerade, Snapple, Capri Sun, Tropicana,
    Vimto, Nesquik, Nescafé, Folgers, Yorkshire Tea, PG Tips, Darjeeling, Mocha, Fruit juice,
    Mango juice, Pomegranate juice, Carrot juice, Protein shakes
  `,
};
