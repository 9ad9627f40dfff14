export const PARTY = {
  staple: `
    Balloons 🎈, Birthday candles 🎂, Paper plates 🍽️, Birthday card 💌, Gift 🎁, Decorations 🎊,
    Wrapping paper 🎁
  `,
  common: `
    Paper cups 🥤, Plastic cups 🥤, Plastic cutlery 🍴, Tablecloth, Streamers 🎊, Banner 🎊,
    Party hats 🥳, Party bags 🛍️, Party favors 🛍️, Invitations 💌, Confetti 🎊, Gift bags 🛍️,
    Present 🎁, Gift card 💳, Ribbon 🎀, Straws 🥤, Piñata 🪅, Cake topper 🎂, Thank you cards 💌,
    Cards 💌, Bunting 🎊
  `,
  occasional: `
    Party supplies, Party poppers 🎉, Party blowers, Party games, Noisemakers, Goody bags, Favours,
    Prizes, Helium, Balloon pump, Balloon arch, Garland, Backdrop, Photo booth props, Centerpieces,
    Table runner, Table numbers, Place cards, Name tags, Guest book, Seating chart, Invites,
    Save the dates, Fairy lights, String lights, Paper lanterns, Disco ball, Fog machine,
    Karaoke machine, Playlist 🎵, DJ, Glow sticks, Sparklers 🎇, Fireworks 🎆, Bubbles,
    Silly string, Face paint, Costume, Fancy dress, Tiara, Sash, Corsage, Raffle tickets, Trophy,
    Folding chairs, Folding table, Marquee, Bounce house, Bouncy castle,

    Cake stand, Cake board, Cupcake toppers, Cocktail napkins, Cocktail sticks, Cocktail shaker,
    Cocktail umbrellas, Drink stirrers, Champagne flutes, Shot glasses, Solo cups, Plastic forks,
    Plastic spoons, Disposable plates, Punch bowl, Ice bucket, Drink dispenser, Chafing dish,
    Doilies,

    Gift wrap, Gift tags, Gift box, Tissue paper, Bows, Greeting card, Christmas cards,
    Wedding card, Anniversary card, Birthday present, Christmas tree 🎄, Christmas lights,
    Christmas crackers, Ornaments, Baubles, Tinsel, Wreath, Mistletoe, Advent calendar,
    Stocking stuffers, Menorah, Easter basket, Halloween decorations, Valentines,

    Party decorations, Party invitations, Table confetti, Place settings, Chair covers, Yard sign,
    Photo booth, Flower arrangements, Wedding favors, Ring pillow, Masquerade masks,
    Temporary tattoos, Water balloons, Drinking games, Bingo, Medals, Wristbands, Caterer, Venue,
    Photographer
  `,
};
