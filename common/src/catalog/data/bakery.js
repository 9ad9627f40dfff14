export const BAKERY = {
  staple: `
    Bread 🍞, Bagels 🥯, Tortillas 🫓, Rolls 🥖, Buns 🍞
  `,
  common: `
    White bread 🍞, Whole wheat bread 🍞, Wholemeal bread 🍞, Brown bread 🍞, Sourdough 🍞,
    Baguette 🥖, Croissants 🥐, Muffins 🧁, English muffins 🥯, Hamburger buns 🍔, Burger buns 🍔,
    Hot dog buns 🌭, Pita bread 🫓, Naan 🫓, Wraps 🌯, Cake 🍰, Birthday cake 🎂, Cupcakes 🧁,
    Donuts 🍩, Doughnuts 🍩, Crumpets 🥯, Dinner rolls 🍞, Garlic bread 🥖, Pie 🥧, Brownies 🍫,
    Pastries 🥐, Loaf 🍞, Toast 🍞, Scones 🥮
  `,
  occasional: `
    Rye bread, Sandwich bread, Sliced bread, French bread, Multigrain bread, Granary bread,
    Gluten-free bread, Soda bread, Raisin bread, Banana bread, Sourdough bread, Cornbread,
    Pumpernickel, Ciabatta, Focaccia, Brioche, Brioche buns, Challah, Bloomer, Bread rolls,
    Kaiser rolls, Hoagie rolls, Sub rolls, Slider buns, Baps, Breadsticks, Pita, Pitta, Flatbread,
    Lavash, Roti, Chapati, Paratha, Injera, Arepas, Bolillos, Bao buns, Corn tortillas,
    Flour tortillas, Pizza base, Pizza crust, Pizza dough,

    Cinnamon rolls, Hot cross buns, Teacakes, Malt loaf, Danish, Pain au chocolat, Éclairs,
    Profiteroles, Cream puffs, Macarons, Macaroons, Madeleines, Meringues, Cannoli, Churros,
    Baklava, Strudel, Turnovers, Tarts, Apple pie, Pumpkin pie, Pecan pie, Mince pies, Cheesecake,
    Carrot cake, Chocolate cake, Sponge cake, Pound cake, Coffee cake, Angel food cake, Fruitcake,
    Swiss roll, Tiramisu, Panettone, Stollen, Babka, Gingerbread, Flapjacks, Pancakes 🥞, Crêpes,
    Cobbler, Crumble, Dessert,

    Italian bread, Wheat bread, Seeded bread, Potato bread, Texas toast, Crusty bread, Barm cakes,
    Muffuletta, Pretzel buns, Bialys, Kolaches, Conchas, Pandesal, Simit, Pikelets, Fritters,
    Beignets, Crullers, Bear claws, Eccles cakes, Battenberg, Victoria sponge, Gateau, Torte,
    Pavlova, Shortcake, Blondies, Yule log, Crostini
  `,
};
