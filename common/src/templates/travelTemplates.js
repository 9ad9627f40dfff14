// The quantities of clothes that are changed daily come from nightlyQuantities.js.

import { defineTemplate } from './defineTemplate.js';

export const BEACH_TRIP = defineTemplate({
  id: 'beach_trip',
  name: 'Beach trip',
  type: 'travel',
  emoji: '🏖️',
  nightCount: 7,
  personalItemsByCategory: {
    personal_care: ['Toothbrush'],
    clothing: [
      ['Swimsuit', 2],
      'T-shirts',
      'Shorts',
      'Underwear',
      'Sun hat',
      'Sunglasses',
      'Flip-flops',
      'Light sweater',
    ],
    travel: ['Passport or ID', 'Beach towel', 'Water bottle', 'Book'],
  },
  itemsByCategory: {
    snacks: ['Snacks'],
    personal_care: ['Sunscreen', 'After-sun lotion', 'Lip balm', 'Toothpaste', 'Shampoo'],
    pharmacy: ['Insect repellent', 'First aid kit'],
    electronics: ['Phone charger', 'Waterproof phone case', 'Headphones'],
    travel: ['Beach bag', 'Beach umbrella', 'Snorkel and mask'],
  },
});

export const CITY_BREAK = defineTemplate({
  id: 'city_break',
  name: 'City break',
  type: 'travel',
  emoji: '🏙️',
  nightCount: 3,
  personalItemsByCategory: {
    personal_care: ['Toothbrush'],
    clothing: [
      'Walking shoes',
      'Rain jacket',
      'Tops',
      'Underwear',
      ['Socks', 1, 'pair'],
      'Evening outfit',
      'Pajamas',
    ],
    travel: ['Passport or ID', 'Water bottle'],
  },
  itemsByCategory: {
    personal_care: ['Toothpaste', 'Deodorant', 'Hairbrush'],
    pharmacy: ['Medication', 'Painkillers', 'Blister pads'],
    electronics: ['Phone charger', 'Power bank', 'Plug adapter', 'Headphones'],
    travel: ['Tickets', 'Hotel confirmation', 'Cards and cash', 'Day bag'],
    tasks: ['Check in online', 'Download offline maps'],
  },
});

export const CAMPING = defineTemplate({
  id: 'camping',
  name: 'Camping',
  type: 'travel',
  emoji: '🏕️',
  nightCount: 2,
  personalItemsByCategory: {
    personal_care: ['Toothbrush', 'Quick-dry towel'],
    electronics: ['Headlamp'],
    clothing: [
      'Hiking boots',
      'Rain jacket',
      'Fleece',
      'T-shirts',
      'Underwear',
      ['Warm socks', 1, 'pair'],
    ],
    travel: ['Sleeping bag', 'Sleeping pad', 'Camping chair'],
  },
  itemsByCategory: {
    snacks: ['Trail mix', 'Marshmallows'],
    beverages: ['Drinking water', 'Coffee'],
    household: ['Matches', 'Trash bags', 'Toilet paper', 'Dish soap'],
    personal_care: ['Sunscreen'],
    pharmacy: ['First aid kit', 'Insect repellent'],
    hardware: ['Mallet', 'Multi-tool'],
    electronics: ['Spare batteries', 'Power bank'],
    travel: [
      'Tent',
      'Tent pegs',
      'Camping stove',
      'Stove fuel',
      'Cooking pot',
      'Plates and cutlery',
      'Cooler',
    ],
  },
});
