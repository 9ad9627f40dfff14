export const DAIRY = {
  staple: `
    Milk 🥛, Eggs 🥚, Butter 🧈, Cheese 🧀, Yogurt 🥛, Greek yogurt 🥛, Cheddar 🧀, Cream 🥛,
    Sour cream 🥛, Cream cheese 🧀
  `,
  common: `
    Whole milk 🥛, Skim milk 🥛, Semi-skimmed milk 🥛, 2% milk 🥛, Oat milk 🥛, Almond milk 🥛,
    Soy milk 🥛, Yoghurt 🥛, Mozzarella 🧀, Parmesan 🧀, Feta 🧀, Cottage cheese 🧀,
    Shredded cheese 🧀, Cheddar cheese 🧀, Sliced cheese 🧀, String cheese 🧀, Swiss cheese 🧀,
    Goat cheese 🧀, Ricotta 🧀, Brie 🧀, Heavy cream 🥛, Double cream 🥛, Single cream 🥛,
    Whipping cream 🥛, Whipped cream 🥛, Half and half 🥛, Coffee creamer 🥛, Creamer 🥛,
    Buttermilk 🥛, Margarine 🧈, Unsalted butter 🧈, Chocolate milk 🥛, Halloumi 🧀,
    Crème fraîche 🥛
  `,
  occasional: `
    Skimmed milk, Low-fat milk, Lactose-free milk, Goat milk, Soya milk, Rice milk, Cashew milk,
    Milkshake, Kefir, Lassi, Ayran, Eggnog, Clotted cream, Soured cream, Crema, Custard,
    Plain yogurt, Natural yoghurt, Vanilla yogurt, Yogurt drinks, Skyr, Quark, Labneh,
    Fromage frais, Curds, Pudding, Rice pudding, Mousse, Flan, Trifle, Salted butter, Garlic butter,
    Vegan butter, Ghee, Egg whites, Egg yolks, Free-range eggs, Quail eggs, Duck eggs, Cookie dough,
    Crescent rolls, Biscuit dough, Dairy,

    Blue cheese, Grated cheese, American cheese, Vegan cheese, Cheese slices, Cheese sticks,
    Cheese spread, Mascarpone, Burrata, Bocconcini, Provolone, Gouda, Edam, Emmental, Gruyère,
    Comté, Camembert, Gorgonzola, Roquefort, Stilton, Manchego, Pecorino, Romano,
    Parmigiano Reggiano, Grana Padano, Asiago, Fontina, Taleggio, Havarti, Muenster, Monterey Jack,
    Pepper jack, Colby, Colby jack, Red Leicester, Double Gloucester, Wensleydale, Jarlsberg,
    Raclette, Reblochon, Chèvre, Boursin, Babybel, Velveeta, Paneer, Queso fresco, Queso, Cotija,
    Neufchâtel
  `,
};
