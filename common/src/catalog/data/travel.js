export const TRAVEL = {
  staple: `
    Passport 🛂, Tickets 🎫, Boarding pass 🎫, Suitcase 🧳, Travel adapter 🔌, Wallet 👛,
    Backpack 🎒
  `,
  common: `
    Travel insurance 📄, Visa 🛂, ID 🪪, Driver's license 🪪, Driving licence 🪪, Cash 💵,
    Credit card 💳, Keys 🔑, Travel pillow 😴, Neck pillow 😴, Eye mask 😴, Earplugs,
    Water bottle 💧, Umbrella ☂️, Beach towel 🏖️, Toiletry bag 🧴, Packing cubes, Luggage 🧳,
    Luggage tags 🏷️, Map 🗺️, Guidebook 📖, Itinerary 🗺️, Hotel reservation 🏨, Tent ⛺,
    Sleeping bag ⛺, Glasses 👓
  `,
  occasional: `
    Plane tickets ✈️, Train tickets 🚆, Rail pass, Travel documents, Documents, ID card, Student ID,
    Insurance card, Vaccination certificate, Booking confirmation, Rental car booking, Reservations,
    Emergency contacts, Passport photos, Passport holder, Debit card, Foreign currency, Currency,
    Money, Euros, Money belt, Phrasebook, Travel guide, Carry-on, Duffel bag, Holdall, Rucksack,
    Daypack, Day bag, Tote bag, Beach bag, Garment bag, Fanny pack, Bum bag, Wash bag, Laundry bag,
    Dry bag, Shoe bags, Briefcase, Luggage lock, Luggage scale, Luggage strap, Travel bottles,
    Travel towel, Travel mug, Plug adapter, Sleep mask, Ear plugs, Compression socks, Glasses case,

    Tent pegs, Groundsheet, Sleeping pad, Air mattress, Camping chairs, Camping stove, Gas canister,
    Mess kit, Cooler, Cool box, Thermos, Flask, Canteen, Hydration pack, Water purification tablets,
    Lantern, Headlamp, Head torch, Compass 🧭, Binoculars, Whistle, Pocket knife, Swiss Army knife,
    Multi-tool, Carabiners, Paracord, Trekking poles, Mosquito net, Bear spray, Hand warmers,
    Emergency blanket, Picnic blanket, Beach chairs, Beach umbrella, Snorkel 🤿, Goggles, Ski pass,

    Travel bag, Weekend bag, Messenger bag, Suitcase cover, Compression bags, Travel wallet,
    Travel kit, Travel card, Vouchers, Permits, Directions, Camp bed, Camping gear, Fire starter,
    Crampons, Life jacket
  `,
};
