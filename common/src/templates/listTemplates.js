import { defineTemplate } from './defineTemplate.js';
import { BEACH_TRIP, CAMPING, CITY_BREAK } from './travelTemplates.js';

const WEEKLY_GROCERIES = defineTemplate({
  id: 'weekly_groceries',
  name: 'Weekly groceries',
  type: 'shopping',
  emoji: '🛒',
  itemsByCategory: {
    produce: [
      ['Bananas', 6],
      ['Apples', 6],
      ['Tomatoes', 4],
      ['Onions', 3],
      'Potatoes',
      'Carrots',
      'Broccoli',
      'Salad leaves',
      'Garlic',
    ],
    bakery: ['Bread'],
    meat: [['Chicken breasts', 4], 'Ground beef'],
    seafood: [['Salmon fillets', 2]],
    dairy: [['Milk', 2], ['Eggs', 12], 'Butter', 'Cheddar', 'Yogurt'],
    frozen: ['Frozen peas'],
    pantry: ['Pasta', 'Rice', ['Chopped tomatoes', 2, 'can'], 'Cereal'],
    beverages: ['Coffee', 'Orange juice'],
    household: ['Toilet paper', 'Dish soap'],
  },
});

const BIRTHDAY_PARTY = defineTemplate({
  id: 'birthday_party',
  name: 'Birthday party',
  type: 'event',
  emoji: '🎂',
  itemsByCategory: {
    produce: ['Strawberries', 'Grapes'],
    bakery: ['Birthday cake'],
    frozen: [
      ['Pizza', 3],
      ['Ice cream', 2, 'tub'],
      ['Ice', 1, 'bag'],
    ],
    snacks: [['Chips', 3, 'bag'], 'Popcorn', 'Candy'],
    beverages: [
      ['Lemonade', 3, 'bottle'],
      ['Juice boxes', 12],
    ],
    household: ['Matches', 'Trash bags'],
    party: [
      'Birthday candles',
      ['Balloons', 20],
      'Birthday banner',
      ['Party hats', 12],
      ['Party bags', 12],
      ['Paper plates', 24],
      ['Paper cups', 24],
      'Napkins',
      'Tablecloth',
    ],
    tasks: ['Send invitations', 'Ask guests about allergies', 'Make a playlist'],
  },
});

const BARBECUE = defineTemplate({
  id: 'barbecue',
  name: 'Barbecue',
  type: 'event',
  emoji: '🍖',
  itemsByCategory: {
    produce: [
      ['Corn on the cob', 8],
      ['Bell peppers', 3],
      ['Tomatoes', 4],
      ['Red onions', 2],
      'Lettuce',
      'Watermelon',
    ],
    bakery: [
      ['Burger buns', 8],
      ['Hot dog buns', 8],
    ],
    deli: ['Coleslaw', 'Potato salad'],
    meat: [
      ['Burgers', 8],
      ['Sausages', 8],
      ['Chicken thighs', 8],
    ],
    dairy: ['Cheese slices', 'Halloumi'],
    frozen: [
      ['Veggie burgers', 4],
      ['Ice', 2, 'bag'],
    ],
    pantry: ['Barbecue sauce', 'Ketchup', 'Mustard', 'Pickles'],
    beverages: [['Soft drinks', 12, 'can']],
    alcohol: [['Beer', 12, 'bottle']],
    household: ['Aluminum foil', 'Skewers'],
    garden: [['Charcoal', 1, 'bag'], 'Firelighters'],
    party: ['Paper plates', 'Napkins'],
  },
});

const MOVING_HOUSE = defineTemplate({
  id: 'moving_house',
  name: 'Moving house',
  type: 'tasks',
  emoji: '📦',
  itemsByCategory: {
    household: ['Moving boxes', 'Bubble wrap', 'Trash bags', 'Cleaning supplies'],
    hardware: ['Screwdriver set', 'Tape measure'],
    office: ['Packing tape', 'Permanent markers'],
    tasks: [
      'Book movers or a van',
      'Give notice to the landlord',
      'Sell or donate what you no longer need',
      'Transfer electricity, gas and water',
      'Set up internet at the new address',
      'Forward the mail',
      'Update the address with bank and employer',
      'Update home insurance',
      'Label boxes by room',
      'Pack a first-night box',
      'Defrost the freezer',
      'Photograph the meter readings',
      'Clean the old home',
      'Return the old keys',
      'Test the new smoke alarms',
    ],
  },
});

export const LIST_TEMPLATES = [
  WEEKLY_GROCERIES,
  BEACH_TRIP,
  CITY_BREAK,
  CAMPING,
  BIRTHDAY_PARTY,
  BARBECUE,
  MOVING_HOUSE,
];
