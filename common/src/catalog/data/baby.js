export const BABY = {
  staple: `
    Diapers 👶, Nappies 👶, Baby wipes 👶, Formula 🍼, Baby food 🍼
  `,
  common: `
    Wipes 🧻, Baby formula 🍼, Baby bottles 🍼, Diaper cream 🧴, Nappy cream 🧴, Pacifiers 👶,
    Dummies 👶, Bibs 👶, Baby shampoo 🧴, Baby lotion 🧴, Baby powder, Pull-ups 👶, Sippy cups,
    Stroller, Car seat 🚗, Onesies 👶
  `,
  occasional: `
    Diaper bag, Changing bag, Changing mat, Changing table, Diaper pail, Nappy sacks, Swim diapers,
    Training pants, Pampers, Huggies, Rash cream, Sudocrem, Potty, Baby oil, Baby wash, Baby bath,
    Hooded towel, Baby cereal, Food pouches, Rusks, Teething biscuits, Follow-on milk,
    Toddler snacks, Bottle brush, Bottle warmer, Bottle nipples, Teats, Sterilizer, Steriliser,
    Breast pump, Breast pads, Nursing pads, Nursing pillow, Nursing cover, Nipple cream,
    Milk storage bags, Burp cloths, Muslins, High chair, Booster seat,

    Teether, Teething gel, Gripe water, Gas drops, Calpol, Pedialyte, Nasal aspirator, Soother,
    Crib, Cot, Crib sheets, Bassinet, Moses basket, Cradle, Travel cot, Playpen, Pack and play,
    Swaddle, Sleep sack, Baby blanket, Baby monitor, Baby gate, Outlet covers, Pram, Pushchair,
    Buggy, Baby carrier, Bouncer, Baby walker, Play mat, Rattle, Bath toys, Teddy bear 🧸,
    Sleepsuits, Babygrows, Rompers, Booties, Baby clothes
  `,
};
