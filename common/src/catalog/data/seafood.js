export const SEAFOOD = {
  staple: `
    Salmon 🐟, Shrimp 🦐, Fish 🐟
  `,
  common: `
    Prawns 🦐, Cod 🐟, Tilapia 🐟, Smoked salmon 🐟, Salmon fillets 🐟, Haddock 🐟, Tuna steaks 🐟,
    Crab 🦀, Lobster 🦞, Scallops 🦪, Mussels 🦪, Clams 🦪, Oysters 🦪, Trout 🐟, Sea bass 🐟,
    Mackerel 🐟, Halibut 🐟, Seafood 🦐
  `,
  occasional: `
    White fish, Fish fillets, Fish cakes, Catfish, Swordfish, Monkfish, Snapper, Grouper, Mahi mahi,
    Sole, Flounder, Plaice, Turbot, Hake, Pollock, Whiting, Bass, Bream, Branzino, Barramundi, Basa,
    Perch, Pike, Carp, Walleye, Arctic char, Mullet, Skate, Eel, Herring, Kippers, Whitebait, Smelt,
    Sturgeon, Yellowtail, Ahi tuna, Salt cod, Lox, Gravlax, Caviar, Roe, Sashimi,

    King prawns, Scampi, Langoustines, Crayfish, Crawfish, Crab meat, Crabmeat, Crab legs,
    Crab cakes, Crab sticks, Imitation crab, Surimi, Lobster tails, Squid 🦑, Calamari, Octopus 🐙,
    Cuttlefish, Cockles, Whelks, Abalone, Conch, Sea urchin, Shellfish
  `,
};
