export const FROZEN = {
  staple: `
    Ice cream 🍨, Pizza 🍕, Peas 🫛, Frozen vegetables 🥦
  `,
  common: `
    Frozen pizza 🍕, Frozen peas 🫛, Frozen berries 🫐, Frozen fruit 🍓, Ice 🧊, Fries 🍟,
    French fries 🍟, Oven chips 🍟, Chicken nuggets 🍗, Fish fingers 🐟, Fish sticks 🐟, Waffles 🧇,
    Popsicles 🍧, Ice lollies 🍧, Hash browns 🥔, Dumplings 🥟, Puff pastry 🥐, Veggie burgers 🍔,
    Frozen meals 🍱, Tater tots 🥔
  `,
  occasional: `
    Ice cubes 🧊, Vanilla ice cream, Ice cream sandwiches, Ice cream bars, Ice cream cake, Ice pops,
    Choc ices, Gelato, Sorbet, Sherbet, Frozen yogurt, Mochi, Kulfi, Cool Whip, Whipped topping,
    Juice concentrate, Acai,

    Frozen corn, Frozen spinach, Frozen shrimp, Frozen chicken, Frozen fish, Mixed vegetables,
    Petits pois, Green peas, Edamame, Cauliflower rice, Sweet potato fries, Potato wedges,
    Onion rings, Mozzarella sticks, Croquettes, Nuggets, Chicken strips, Chicken Kiev, Corn dogs,
    Pizza rolls, Hot Pockets, TV dinners, Pot pies, Lasagna, Lasagne, Burritos, Taquitos,
    Enchiladas, Egg rolls, Spring rolls, Gyoza, Potstickers, Wontons, Dim sum, Pierogi,
    Yorkshire puddings, Quorn, Shortcrust pastry, Filo pastry, Phyllo dough, Pie crust, Pie shells,
    Wonton wrappers
  `,
};
