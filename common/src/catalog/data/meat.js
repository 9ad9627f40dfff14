export const MEAT = {
  staple: `
    Chicken 🍗, Chicken breasts 🍗, Ground beef 🥩, Bacon 🥓, Sausages 🌭, Steak 🥩, Mince 🥩
  `,
  common: `
    Chicken thighs 🍗, Chicken wings 🍗, Whole chicken 🍗, Drumsticks 🍗, Beef 🥩, Pork 🥩,
    Pork chops 🥩, Lamb 🍖, Turkey 🦃, Ground turkey 🦃, Ground pork 🍖, Minced beef 🥩, Burgers 🍔,
    Hamburger 🍔, Hot dogs 🌭, Meatballs 🧆, Ribs 🍖, Meat 🥩, Chorizo 🌭, Italian sausage 🌭,
    Pork tenderloin 🍖, Lamb chops 🍖, Roast 🍖
  `,
  occasional: `
    Chicken legs, Chicken tenders, Chicken livers, Chicken fillets, Ground chicken, Turkey breast,
    Turkey bacon, Cornish hens, Duck, Duck breast, Goose, Quail, Pheasant, Partridge, Guinea fowl,
    Poultry, Giblets, Gizzards, Wings,

    Beef mince, Stew meat, Stewing beef, Braising steak, Sirloin, Ribeye, Rump steak, Fillet steak,
    Filet mignon, T-bone, Flank steak, Skirt steak, Strip steak, Chuck roast, Pot roast, Prime rib,
    Short ribs, Brisket, Tri-tip, Topside, Silverside, Tenderloin, Oxtail, Burger patties, Veal,
    Cutlets, Escalopes, Schnitzel, Kebabs, Meatloaf, Carne asada, Marrow bones, Suet, Liver,
    Kidneys, Tripe, Tongue, Offal,

    Pork loin, Pork belly, Pork shoulder, Pork butt, Pork mince, Pulled pork, Spare ribs,
    Baby back ribs, Ham hock, Gammon, Lardons, Pancetta, Guanciale, Streaky bacon, Back bacon,
    Canadian bacon, Rashers, Breakfast sausage, Sausage meat, Chipolatas, Bratwurst, Brats,
    Kielbasa, Andouille, Merguez, Frankfurters, Wieners, Black pudding, Haggis, Leg of lamb,
    Lamb shanks, Rack of lamb, Lamb mince, Mutton, Goat, Venison, Bison, Elk, Boar, Rabbit
  `,
};
