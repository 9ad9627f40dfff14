export const PETS = {
  staple: `
    Dog food 🐶, Dog treats 🐕, Cat food 🐱, Cat litter 🐈, Dog chews 🦴
  `,
  common: `
    Dog shampoo 🐶, Cat treats 🐱, Poop bags 🐾, Dog toys 🎾, Pet food 🐾, Kitty litter 🐈,
    Litter 🐈, Flea treatment, Dog biscuits 🦴, Puppy food 🐶, Kitten food 🐱, Kibble 🥣,
    Bird seed 🐦, Fish food 🐠, Leash 🐕, Dog bed 🐕, Cat toys 🧶, Puppy pads 🐕
  `,
  occasional: `
    Dog lead, Dog collar, Collar, Harness, Muzzle, Dog bowl, Dog crate, Dog coat, Dog brush,
    Dog tag, Dog bones, Kennel, Poo bags, Pooper scooper, Pee pads, Training treats, Dental sticks,
    Bully sticks, Rawhide, Chew toys, Squeaky toy, Kong, Clicker, Wet food, Dry food, Pill pockets,
    Flea collar, Flea comb, Tick remover, Worming tablets, Dewormer, Heartworm medicine, Pet wipes,
    Pet carrier, Pet gate, Slicker brush,

    Litter box, Litter tray, Litter scoop, Litter liners, Catnip, Cat grass, Cat tree, Cat bed,
    Cat flap, Scratching post, Hairball remedy,

    Aquarium, Fish tank, Fish flakes, Aquarium filter, Aquarium gravel, Water conditioner,
    Algae wafers, Bloodworms, Birdseed, Bird food, Bird cage, Bird feeder, Suet balls, Cuttlebone,
    Mealworms, Crickets, Terrarium, Heat lamp, Cage, Hutch, Hay, Timothy hay, Wood shavings,
    Rabbit food, Rabbit pellets, Hamster food, Hamster wheel, Hamster bedding, Guinea pig food,
    Chicken feed, Horse feed, Salt lick, Saddle, Bridle, Halter, Hoof pick
  `,
};
