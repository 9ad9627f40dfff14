export const PERSONAL_CARE = {
  staple: `
    Toothpaste 🪥, Shampoo 🧴, Deodorant 🧴, Soap 🧼, Toothbrush 🪥, Conditioner 🧴, Sunscreen 🧴,
    Body wash 🧴
  `,
  common: `
    Shower gel 🧴, Hand soap 🧼, Razors 🪒, Razor blades 🪒, Shaving cream 🪒, Floss 🦷,
    Dental floss 🦷, Mouthwash 🦷, Lotion 🧴, Moisturizer 🧴, Moisturiser 🧴, Face wash 🧴,
    Lip balm 💄, Tampons, Pads, Sanitary towels, Cotton swabs, Cotton buds, Cotton pads,
    Hand sanitizer 🧴, Hairbrush 🪮, Comb 🪮, Hair ties 🎀, Hairspray 🧴, Makeup 💄, Mascara 💄,
    Perfume 🌸, Sun cream 🧴, Wet wipes 🧻, Toiletries, Q-tips
  `,
  occasional: `
    Bar soap, Bubble bath, Bath salts, Bath bombs, Body lotion, Body butter, Body scrub, Body spray,
    Hand cream, Hand wash, Foot cream, Loofah, Pumice stone, Shower cap, Talc, Antiperspirant,
    Cologne, Aftershave, Fragrance, Essential oils, Massage oil, Vaseline, Petroleum jelly,
    Sunblock, After sun, Self-tanner, Cotton balls, Cotton wool, Panty liners, Menstrual cup,
    Feminine products, Electric toothbrush, Toothbrush heads, Interdental brushes, Whitening strips,
    Denture cleaner, Retainer, Mouth guard,

    Dry shampoo, Hair gel, Hair spray, Hair mousse, Hair oil, Hair mask, Hair dye, Hair color,
    Pomade, Detangler, Heat protectant, Brush, Bobby pins, Hair clips, Barrettes, Scrunchies,
    Headbands, Hair dryer, Blow dryer, Straighteners, Flat iron, Curling iron, Curlers, Wig, Shaver,
    Shaving gel, Shaving foam, Beard oil, Beard trimmer, Hair clippers, Wax strips, Epilator,
    Tweezers, Nail clippers, Nail file, Emery boards, Nail polish 💅, Nail varnish,
    Nail polish remover, Cuticle oil,

    Cleanser, Toner, Serum, Retinol, Face cream, Eye cream, Night cream, Face mask, Exfoliator,
    Micellar water, Makeup remover, Makeup wipes, Makeup brushes, Foundation, Concealer,
    Face powder, Blush, Bronzer, Eyeliner, Eyeshadow, Eyebrow pencil, False eyelashes, Lipstick 💄,
    Lip gloss, Lip liner, ChapStick, Setting spray, Cosmetics, Skincare,

    Colgate, Sensodyne, Listerine, Oral-B, Dove, Nivea, Aveeno, CeraVe, Cetaphil, Neutrogena, Olay,
    Pantene, Head & Shoulders, Gillette, Old Spice, Tampax, Aquaphor, Water flosser, Floss picks,
    Tongue scraper, Denture adhesive, Night guard, Facial scrub, Sheet masks, Pore strips,
    Blotting paper, Facial roller, Makeup sponge, Makeup bag, Compact mirror, Eyelash curler,
    BB cream, Nail buffer, Press-on nails, Cuticle cream, Acetone, Foot file, Foot powder,
    Hair removal cream, Nose hair trimmer, Shaving brush, Hair wax, Hair serum, Hair rollers,
    Hairpins, Hair bands, Hair extensions, Hair net, Henna, Bath sponge, Bath oil, Shea butter,
    Tanning oil, Massager, Period pants
  `,
};
