export const CLOTHING = {
  staple: `
    Socks 🧦, Underwear 🩲, T-shirts 👕, Shoes 👟, Jeans 👖, Pajamas, Jacket 🧥, Swimsuit 🩱,
    Sunglasses 🕶️
  `,
  common: `
    Shirts 👔, Pants 👖, Trousers 👖, Shorts 🩳, Dress 👗, Skirt 👗, Sweater 🧥, Jumper 🧥,
    Hoodie 🧥, Coat 🧥, Raincoat 🧥, Pyjamas, Bras 👙, Leggings 👖, Tights, Sneakers 👟,
    Trainers 👟, Sandals 🩴, Flip-flops 🩴, Boots 🥾, Slippers 🥿, Hat 👒, Cap 🧢, Gloves 🧤,
    Scarf 🧣, Belt, Clothes 👕
  `,
  occasional: `
    Tops, Tank tops, Tees, Blouse, Polo shirt, Dress shirt, Long-sleeve shirt, Sweatshirt, Cardigan,
    Pullover, Turtleneck, Fleece, Vest, Waistcoat, Gilet, Blazer, Suit, Tuxedo, Gown, Sundress,
    Jumpsuit, Overalls, Dungarees, Chinos, Slacks, Joggers, Sweatpants, Tracksuit, Gym clothes,
    Activewear, Jersey, Uniform, School uniform, Scrubs, Leotard, Kimono, Sari, Kilt, Outfit,
    Clothing, Rain jacket, Windbreaker, Parka, Anorak, Poncho, Waterproofs, Snow pants, Thermals,
    Base layers, Long johns,

    Boxers, Briefs, Knickers, Panties, Undies, Sports bra, Camisole, Undershirts, Lingerie,
    Shapewear, Stockings, Pantyhose, Nightgown, Nightie, PJs, Sleepwear, Robe, Bathrobe,
    Dressing gown, Bikini 👙, Swim trunks, Swimming costume, Bathing suit, Swimwear, Rash guard,
    Wetsuit, Sarong, Cover-up,

    Running shoes, Walking shoes, Dress shoes, Water shoes, Hiking boots 🥾, Rain boots, Wellies,
    Heels 👠, Flats, Loafers, Clogs, Cleats, Shoelaces, Sun hat, Baseball cap, Beanie, Visor,
    Balaclava, Earmuffs, Mittens, Bandana, Shawl, Gaiters, Tie, Bow tie, Suspenders, Cufflinks,
    Handkerchiefs, Handbag 👜, Purse, Jewelry, Jewellery, Necklace, Bracelet, Earrings, Ring 💍,
    Brooch, Watch ⌚,

    Tunic, Kaftan, Kurta, Hijab, Abaya, Turban, Veil, Cape, Overcoat, Trench coat, Puffer jacket,
    Ski jacket, Sport coat, Khakis, Capris, Jeggings, Culottes, Yoga pants, Bodysuit, Corset,
    Petticoat, Garters, Thongs, Hosiery, Leg warmers, Loungewear, Maternity clothes, Coveralls,
    Hi-vis vest, Moccasins, Espadrilles, Brogues, Plimsolls, Uggs, Converse, Footwear, Beret,
    Fedora, Fascinator, Snood, Necktie, Belt buckle, Pendant, Anklet, Bangles
  `,
};
