export const GARDEN = {
  staple: `
    Potting soil 🪴, Seeds 🌱, Flowers 💐, Plants 🪴, Compost 🌱
  `,
  common: `
    Mulch 🌱, Fertilizer 🌱, Plant food 🌱, Plant pots 🪴, Garden hose 💧, Gardening gloves 🧤,
    Weed killer, Grass seed 🌱, Watering can 💧, Soil 🌱, Charcoal 🔥, Propane 🔥, Shovel, Rake,
    Tulips 🌷, Sunflowers 🌻
  `,
  occasional: `
    Topsoil, Potting mix, Manure, Peat moss, Perlite, Vermiculite, Bone meal, Fertiliser, Lawn feed,
    Tomato feed, Bark chips, Wood chips, Gravel, Pebbles, Pavers, Stepping stones, Sod, Turf,
    Grow bags, Landscape fabric, Edging, Herbicide, Pesticide, Insecticide, Fungicide, Slug pellets,
    Neem oil, Rooting hormone,

    Seedlings, Seed trays, Seed potatoes, Flower bulbs, Bedding plants, Tomato plants, Houseplants,
    Perennials, Annuals, Shrubs, Bushes, Hedge, Trees 🌳, Saplings, Succulents, Cactus 🌵, Ferns,
    Ivy, Orchid, Rose bush, Daffodils, Geraniums, Petunias, Pansies, Marigolds, Begonias, Dahlias,
    Daisies, Lilies, Peonies, Hydrangea, Hostas, Clematis, Chrysanthemums, Poinsettia, Bouquet,

    Spade, Trowel, Hoe, Garden fork, Pitchfork, Pruners, Secateurs, Shears, Loppers, Hedge trimmer,
    Lawn mower, Mower, Strimmer, String trimmer, Edger, Leaf blower, Chainsaw, Tiller, Cultivator,
    Spreader, Sprayer, Pressure washer, Snow shovel, Snow blower, Wheelbarrow, Hose, Hose nozzle,
    Hose reel, Sprinkler, Drip irrigation, Rain barrel, Water butt, Planters, Flower pots,
    Hanging baskets, Window box, Raised bed, Trellis, Stakes, Bamboo canes, Tomato cages, Twine,
    Netting, Chicken wire, Fence, Fence panels, Gate, Greenhouse, Shed, Compost bin,
    Yard waste bags, Bird bath, Birdhouse, Gnome, Wind chimes, Solar lights, Patio furniture,
    Parasol, Gazebo, Pergola, Hammock, Fire pit, Grill, Barbecue, Grill brush, Briquettes,
    Lighter fluid, Citronella candles, Chlorine, Pool chemicals,

    Weeder, Dibber, Aerator, Scarifier, Pruning saw, Sickle, Machete, Wood chipper, Log splitter,
    Mower blades, Trimmer line, Riding mower, Garden cart, Kneeling pad, Plant labels, Plant ties,
    Plant stand, Propagator, Cold frame, Cloche, Grow light, Frost cover, Soil test kit, Rain gauge,
    Soaker hose, Hose connector, Miracle-Gro, Roundup, Moss killer, Deer repellent, Scarecrow,
    Wildflower seeds, Bonsai, Fountain, Pond liner, Pond pump, Arbor, Awning, Shade sail,
    Garden bench, Deck chairs, Sun lounger, Patio heater, Patio umbrella, Grill cover, Smoker,
    Swing set, Hot tub, Paddling pool, Pool skimmer
  `,
};
