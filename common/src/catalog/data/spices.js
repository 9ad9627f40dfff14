export const SPICES = {
  staple: `
    Salt 🧂, Black pepper 🧂, Cinnamon
  `,
  common: `
    Paprika 🌶️, Cumin, Oregano 🌿, Garlic powder 🧄, Onion powder 🧅, Chili powder 🌶️,
    Chilli powder 🌶️, Curry powder 🍛, Turmeric 🫚, Nutmeg 🌰, Bay leaves 🍃, Vanilla extract 🌼,
    Vanilla 🌼, Sea salt 🧂, Kosher salt 🧂, Cayenne pepper 🌶️, Red pepper flakes 🌶️,
    Chilli flakes 🌶️, Italian seasoning 🌿, Taco seasoning 🌮, Smoked paprika 🌶️, Mixed herbs 🌿,
    Spices, Seasoning, Coriander 🌿, Sesame seeds
  `,
  occasional: `
    Table salt, Garlic salt, Celery salt, Seasoned salt, Himalayan salt, Fleur de sel, Peppercorns,
    Ground pepper, White pepper, Lemon pepper, Sichuan pepper, Aleppo pepper, Crushed red pepper,
    Cayenne, Chili flakes, Ancho, Guajillo, Chipotle powder, Gochugaru, Pimentón, MSG,
    Meat tenderizer,

    Allspice, Cloves, Cardamom, Cardamom pods, Cinnamon sticks, Ground cinnamon, Ground ginger,
    Ground cumin, Ground coriander, Coriander seeds, Cumin seeds, Fennel seeds, Mustard seeds,
    Mustard powder, Dry mustard, Caraway seeds, Caraway, Celery seed, Poppy seeds, Nigella seeds,
    Sesame, Star anise, Anise, Aniseed, Mace, Saffron, Sumac, Fenugreek, Asafoetida, Amchur, Ajwain,
    Annatto, Achiote, Juniper berries, Marjoram, Savory, Dried basil, Dried thyme, Dried oregano,
    Lavender, Herbes de Provence, Bouquet garni,

    Garam masala, Masala, Curry, Five spice, Mixed spice, Pumpkin pie spice, Za'atar, Ras el hanout,
    Baharat, Berbere, Dukkah, Furikake, Togarashi, Tajín, Adobo, Sazón, Old Bay, Cajun seasoning,
    Jerk seasoning, Fajita seasoning, Poultry seasoning, Everything bagel seasoning, Dry rub,
    Vanilla beans, Vanilla pods, Vanilla essence, Almond extract, Peppermint extract,
    Cream of tartar
  `,
};
