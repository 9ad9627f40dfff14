export const OTHER = {
  common: `
    Books 📚, Magazine 📰, Newspaper 📰, Toys 🧸, Board games 🎲, Playing cards 🃏,
    Lottery ticket 🎫
  `,
  occasional: `
    Novel, Comics, Cookbook, Coloring book, Puzzle 🧩, Jigsaw puzzle, Games, Lego, Doll,
    Action figure, Play-Doh, Kite, Dice, DVDs, Vinyl records, Guitar strings, Yarn 🧶,
    Knitting needles, Fabric, Beads, Souvenirs, Postcards, Cigarettes, Cigars, Tobacco, Vape,
    Petrol, Gasoline, Diesel,

    Ball, Football ⚽, Soccer ball, Basketball 🏀, Tennis balls 🎾, Tennis racket, Golf balls,
    Frisbee, Bike 🚲, Bicycle, Helmet, Scooter, Skateboard, Skis, Yoga mat, Dumbbells,
    Resistance bands, Jump rope, Fishing rod
  `,
};
