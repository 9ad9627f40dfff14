import { parsePhraseList } from '@tallybag/common';

/** Item names that are too general or too infrequent for the catalog. */
export const OTHER_ITEMS = parsePhraseList(`
  armchair, badge, ball, bandage, banjo, barrel, basket, bat, bed, bell, bench, bicycle, block,
  board, boat, book, bookshelf, bottle, bouquet, bowl, box, brick, brush, cabinet, cage, card,
  cardboard, carpet, cart, cash, chain, chair, cheeseburger, chess set, clay, clock, cloth, clothes,
  coal, coin, computer, cone, cork, costume, couch, crate, crown, cupboard, curtain, desk, dessert,
  dice, dictionary, dish, doll, door, drawer, drink, drum, fabric, feather, fence, flag, flute,
  food, frame, fuel, furniture, game, gas, glass, guitar, handle, harmonica, hay, helmet, hoop,
  jar, jug, key, kite, leather, letter, lid, magnet, map, marble, mask, mat, medal, medicine,
  microscope, money, net, newspaper, omelet, painting, panel, patty, pen, petrol, phone, photo,
  piano, picture, pill, pin, pipe, plank, plant, pole, poster, pot, pump, puppet, puzzle, radio,
  ring, robot, rock, roll, rope, rug, sack, saddle, sandwich, scale, scooter, seat, seed, shelf,
  shell, sign, silk, sink, skateboard, sled, sofa, spray, stand, stick, stone, stool, stove,
  straw, string, sundae, swing, table, tank, telephone, telescope, television, ticket, tile,
  tool, toy, tray, tree, trophy, trumpet, tub, tube, uniform, violin, wagon, wheel, whistle, wig,
  window, wire, wood, wool
`);
