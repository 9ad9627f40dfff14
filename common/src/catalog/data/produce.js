export const PRODUCE = {
  staple: `
    Bananas 🍌, Apples 🍎, Tomatoes 🍅, Onions 🧅, Potatoes 🥔, Carrots 🥕, Lettuce 🥬, Avocados 🥑,
    Lemons 🍋, Garlic 🧄, Cucumber 🥒, Strawberries 🍓, Oranges 🍊, Grapes 🍇, Spinach 🥬,
    Broccoli 🥦, Mushrooms 🍄, Peppers 🫑, Blueberries 🫐, Limes 🍋, Celery 🥬, Fruit 🍎, Salad 🥗,
    Vegetables 🥦
  `,
  common: `
    Bell peppers 🫑, Sweet potatoes 🍠, Cherry tomatoes 🍅, Red onions 🧅, Green onions 🌱,
    Spring onions 🌱, Scallions 🌱, Zucchini 🥒, Courgettes 🥒, Cauliflower 🥦, Cabbage 🥬, Kale 🥬,
    Green beans 🫛, Asparagus 🌱, Corn 🌽, Ginger 🫚, Cilantro 🌿, Parsley 🌿, Basil 🌿, Mint 🌿,
    Raspberries 🍓, Blackberries 🫐, Berries 🍓, Pears 🍐, Peaches 🍑, Plums 🍑, Cherries 🍒,
    Pineapple 🍍, Mango 🥭, Watermelon 🍉, Melon 🍈, Cantaloupe 🍈, Kiwi 🥝, Grapefruit 🍊,
    Clementines 🍊, Mandarins 🍊, Nectarines 🍑, Eggplant 🍆, Aubergine 🍆, Leeks 🥬, Shallots 🧅,
    Jalapeños 🌶️, Chillies 🌶️, Chilies 🌶️, Red peppers 🫑, Green peppers 🫑, Brussels sprouts 🥬,
    Beets 🍠, Beetroot 🍠, Radishes, Squash 🎃, Butternut squash 🎃, Pumpkin 🎃, Romaine 🥬,
    Arugula 🥬, Rocket 🥬, Salad mix 🥗, Baby spinach 🥬, Baby carrots 🥕, Parsnips 🥕, Herbs 🌿,
    Dill 🌿, Chives 🌿, Rosemary 🌿, Thyme 🌿, Veggies 🥦, Veg 🥦, Tofu, Apricots 🍑,
    Corn on the cob 🌽, Greens 🥬
  `,
  occasional: `
    Satsumas, Tangerines, Blood oranges, Navel oranges, Meyer lemons, Key limes, Kumquats, Pomelo,
    Yuzu, Citrus, Bergamot, Lemon zest, Lime zest, Orange zest, Granny Smith apples, Gala apples,
    Fuji apples, Honeycrisp apples, Pink Lady apples, Bramley apples, Green apples 🍏,
    Cooking apples, Asian pears, Quince, Damsons, Greengages, Red grapes, Green grapes, Cranberries,
    Gooseberries, Blackcurrants, Redcurrants, Elderberries, Mulberries, Boysenberries,
    Huckleberries, Lingonberries, Rhubarb, Figs, Dates, Medjool dates, Pomegranate,
    Pomegranate seeds, Persimmons, Papaya, Guava, Passion fruit, Dragon fruit, Star fruit, Lychees,
    Longan, Rambutan, Mangosteen, Jackfruit, Durian, Breadfruit, Soursop, Cherimoya, Feijoa,
    Loquats, Physalis, Prickly pear, Plantains, Coconut 🥥, Honeydew, Kiwifruit, Fruit salad,

    Iceberg lettuce, Romaine lettuce, Butter lettuce, Little gem, Lamb's lettuce, Mixed greens,
    Spring mix, Salad leaves, Salad kit, Coleslaw mix, Mesclun, Watercress, Cress, Endive, Escarole,
    Frisée, Radicchio, Chicory, Chard, Swiss chard, Collard greens, Collards, Mustard greens,
    Spring greens, Cavolo nero, Bok choy, Pak choi, Choy sum, Gai lan, Napa cabbage, Red cabbage,
    Savoy cabbage, Mizuna, Sorrel, Purslane, Nettles, Callaloo, Microgreens, Sprouts, Bean sprouts,
    Alfalfa sprouts, Pea shoots, Wheatgrass, Broccolini, Broccoli rabe, Broccoli florets,
    Tenderstem broccoli, Romanesco, Kohlrabi, Samphire, Fiddleheads, Edible flowers,

    Russet potatoes, Red potatoes, New potatoes, Baby potatoes, Baking potatoes,
    Fingerling potatoes, Yukon Gold potatoes, Spuds, Yams, Cassava, Yuca, Taro, Jicama, Turnips,
    Swede, Rutabaga, Celeriac, Celery root, Celery stalks, Daikon, Jerusalem artichokes, Lotus root,
    Burdock, Salsify, Ginger root, Galangal, Turmeric root, Yellow onions, White onions,
    Sweet onions, Pearl onions, Garlic cloves, Garlic bulb, Garlic scapes, Wild garlic, Ramps,
    Fennel, Fennel bulb, Artichokes, Okra, Sweetcorn, Baby corn, Snow peas, Snap peas, Sugar snaps,
    Mangetout, Runner beans, String beans, French beans, Broad beans, Fava beans, Acorn squash,
    Spaghetti squash, Yellow squash, Kabocha, Marrow, Chayote, Bitter melon, Gourd, Nopales,
    Stir-fry vegetables,

    Roma tomatoes, Plum tomatoes, Grape tomatoes, Vine tomatoes, Heirloom tomatoes,
    Beefsteak tomatoes, Tomatillos, Yellow peppers, Sweet peppers, Hot peppers, Chili peppers,
    Chilli peppers, Chiles, Green chilies, Red chillies, Serrano peppers, Poblano peppers,
    Habaneros, Scotch bonnets, Shishito peppers, Padrón peppers, Bird's eye chillies, Capsicum,
    Button mushrooms, Chestnut mushrooms, Cremini, Portobello, Shiitake, Oyster mushrooms, Enoki,
    Porcini, Chanterelles, Morels, Maitake,

    Fresh herbs, Fresh coriander, Flat-leaf parsley, Thai basil, Sage, Tarragon, Chervil,
    Lemongrass, Lemon balm, Lovage, Spearmint, Peppermint, Shiso, Curry leaves, Lime leaves,
    Banana leaves, Pandan, Epazote, Tempeh, Seitan, Firm tofu, Silken tofu,

    Mixed berries, Stone fruit, Pluots, Ugli fruit, Custard apples, Sapodilla, Tamarillo, Ackee,
    Kaffir lime, Cloudberries, Loganberries, Sloes, Crab apples, Sunchokes, Cardoons,
    Dandelion greens, Turnip greens, Water spinach, Tatsoi, Broccoflower, Calabrese, Pattypan,
    Delicata squash, Pimientos, Anaheim peppers, Banana peppers, Fresno chiles, Shimeji, Wood ear,
    Methi, Karela, Brinjal, Borage, Hyssop, Courgette flowers, Root vegetables, Crudités, Produce
  `,
};
