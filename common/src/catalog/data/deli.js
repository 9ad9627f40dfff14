export const DELI = {
  staple: `
    Ham 🍖, Hummus 🥣, Salami 🍖
  `,
  common: `
    Deli meat 🍖, Lunch meat 🍖, Sliced turkey 🦃, Sliced ham 🍖, Pepperoni 🍖, Prosciutto 🥓,
    Rotisserie chicken 🍗, Roast beef 🥩, Coleslaw 🥗, Potato salad 🥗, Guacamole 🥑, Sandwiches 🥪,
    Sushi 🍣, Dip 🥣, Quiche 🥧, Cold cuts 🍖
  `,
  occasional: `
    Deli turkey, Smoked turkey, Honey ham, Parma ham, Serrano ham, Pastrami, Corned beef, Bologna,
    Mortadella, Capicola, Soppressata, Bresaola, Coppa, Speck, Nduja, Jamón, Liverwurst,
    Summer sausage, Pâté, Terrine, Rillettes, Foie gras, Charcuterie, Antipasti, Cooked chicken,
    Fried chicken, Roast chicken,

    Houmous, Tzatziki, Taramasalata, Baba ganoush, Pico de gallo, Spinach dip, Pimento cheese,
    Falafel, Dolmas, Tabbouleh, Pasta salad, Macaroni salad, Egg salad, Chicken salad, Tuna salad,
    Kimchi, Fresh pasta, Sausage rolls, Pork pies, Scotch eggs, Pasties, Samosas, Empanadas,
    Tamales, Ready meals, Lunchables, Party platter,

    Sliced chicken, Turkey slices, Ox tongue, Saucisson, Chicken wrap, Panini, Subs, Salad bar,
    Caesar salad, Greek salad, Slaw, Onion dip, Cheese ball, Cheese board, Pakoras, Bhajis,
    Arancini, Frittata, Knishes
  `,
};
