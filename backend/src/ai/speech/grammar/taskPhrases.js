import { parsePhraseList } from '@tallybag/common';

// The words of spoken tasks. A list is in descending order of frequency, unless it is alphabetical.

export const TASK_PREFIXES = parsePhraseList(`
  i need to, remind me to, don't forget to, remember to, i have to, we need to, then, also, need to
`);

export const VERBS = parsePhraseList(`
  call, pay, clean, book, pick up, buy, email, send, make, take, check, wash, go to, do, get, fix,
  schedule, finish, order, return, take out, drop off, water, walk, feed, write, cancel, renew,
  text, change, plan, prepare, read, print, pack, charge, visit, meet, cook, mow, vacuum, empty,
  update, review, submit, sign, find, ask, reply to, organize, replace, collect, confirm, tidy,
  fold, iron, mail, post, file, study, practice, bake, paint, repair, install, invite, bring,
  put away, set up, back up, fill, sort, sweep, move, start, wrap, lock, refill, talk to, go,
  follow up, apply for, look for, sign up for, fill out, clean out, register, reserve, reschedule,
  contact, tell, help, give, put, sell, donate, hang, mop, dust, trim, cut, plant, rake, defrost,
  unload, load, unpack, download, upload, scan, transfer, deposit, research, draft, edit, create,
  build, test, share, watch, listen to, learn, work on, turn off, turn on, open, close, remove,
  throw out, recycle, arrange, choose, compare, measure, attend, see, thank, drive, run, exercise
`);

export const DETERMINERS = parsePhraseList(
  'the, a, my, an, our, some, this, his, her, their, your',
);

export const PREPOSITIONS = parsePhraseList(`
  to, for, at, about, with, on, in, from, of, by, up, out, before, after, back, off, into
`);

export const ADJECTIVES = parsePhraseList(`
  new, old, front, back, next, spare, annual, monthly, weekly, broken, final, first, last, overdue
`);

export const TIME_PHRASES = parsePhraseList(`
  tomorrow, today, tonight, next week, this week, this weekend, monday, friday, tuesday, wednesday,
  thursday, saturday, sunday, o'clock, morning, this afternoon, this evening, this morning,
  afternoon, evening, noon, later, next month, night, january, february, march, april, may, june,
  july, august, september, october, november, december, every, every day, every week,
  every month
`);

export const CLOCK_HOURS = parsePhraseList(`
  nine, eight, ten, seven, six, five, three, two, four, eleven, one, twelve
`);

export const CLOCK_SUFFIXES = parsePhraseList(`
  p m, a m, o'clock, thirty, thirty p m, thirty a m
`);

export const FREQUENT_NOUNS = parsePhraseList(`
  mom, dentist, doctor, car, dog, rent, bill, bills, appointment, dad, kids, laundry, dishes, trash,
  bank, plants, kitchen, bathroom, report, house, cat, lawn, garage, school, work, dinner, lunch,
  meeting, tickets, flight, hotel, insurance, taxes, package, parcel, prescription, groceries,
  birthday, electricity, phone, internet, gym, vet, plumber, landlord, grandma, grandpa, sister,
  brother, boss, friend, neighbor, teacher, electrician, library, post office, dry cleaning,
  haircut, homework, presentation, invoice, subscription, recycling, dishwasher, fridge, bedroom,
  living room, office, pharmacy, store, airport, party, email, me, it, them
`);

export const OTHER_NOUNS = parsePhraseList(`
  account, accountant, address, agenda, agent, alarm, anniversary, apartment, application, article,
  assignment, attic, aunt, baby, babysitter, backyard, balcony, barber, basement, bed, bike, bin,
  blog, boiler, book, booking, breakfast, budget, builder, bus, business, calendar, call, camp,
  card, cat litter, ceiling, chapter, charity, check, checkup, children, christmas, church, claim,
  class, cleaner, client, clinic, closet, club, coach, code, colleague, college, company, computer,
  concert, conference, contract, contractor, council, course, cousin, credit card, customer, date,
  daughter, daycare, deadline, deck, delivery, deposit, design, desk, document, door, draft, drain,
  driveway, dryer, essay, estimate, event, exam, expense, family, father, faucet, fee, feedback,
  fence, file, filter, fine, floor, form, freezer, furnace, game, garbage, garden, gas, gate, gift,
  grass, guest, gutter, hair, hallway, hedge, holiday, home, hospital, husband, inbox, inspection,
  interview, invitation, job, key, laptop, lawyer, leak, lease, leaves, lesson, letter, license,
  light, list, loan, mail, mailbox, manager, market, meal, mechanic, medication, membership, menu,
  message, meter, money, mortgage, mother, movie, mum, neighbor, newsletter, note, oil, optician,
  order, oven, pantry, paper, paperwork, parent, park, parking, passport, password, patio, payment,
  payroll, permit, photo, plan, policy, pool, porch, practice, present, printer, project, proposal,
  question, quote, receipt, recipe, refund, registration, reminder, rental, repair, reservation,
  restaurant, result, resume, review, roof, room, rubbish, run, schedule, service, session, sheet,
  shed, shop, shopping, shower, sink, slide, soccer, software, son, speech, spreadsheet, stairs,
  station, suitcase, summary, supermarket, supplier, survey, table, tax return, taxi, team, tenant,
  test, therapist, timesheet, tire, toilet, train, training, trip, tuition, uncle, update, utility,
  vacation, vaccination, venue, video, visa, walk, wall, wardrobe, warranty, washing machine, water,
  website, wedding, wife, window, workout, yard, yoga
`);

export const FIRST_NAMES = parsePhraseList(`
  adam, alex, amy, andrew, anna, ben, bob, chris, dan, daniel, david, emily, emma, george, hannah,
  jack, james, jane, jennifer, jessica, joe, john, julia, kate, kevin, laura, linda, lisa, lucy,
  maria, mark, mary, matt, michael, mike, nick, olivia, paul, peter, rachel, richard, robert, ryan,
  sam, sarah, sophie, steve, susan, tim, tom, will
`);
