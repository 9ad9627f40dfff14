export const TASKS = {
  staple: `
    Laundry 🧺, Pay bills 🧾, Call mom 📞, Grocery shopping 🛒, Clean the house 🧹,
    Take out the trash 🗑️, Do the dishes 🍽️, Walk the dog 🐕, Exercise 🏃
  `,
  common: `
    Call mum 📞, Call dad 📞, Pay rent 🏠, Water the plants 🪴, Mow the lawn 🌱,
    Vacuum the floors 🧹, Clean the bathroom 🛁, Clean the kitchen 🧽, Change the sheets 🛏️,
    Fold laundry 🧺, Make dinner 🍳, Meal prep 🍳, Go to the gym 💪, Workout 🏃, Homework 📚,
    Study 📚, Check email 📬, Dentist appointment 🦷, Doctor's appointment 🩺, Haircut 💇,
    Pick up prescription 💊, Pick up the kids 🧒, Post office 📬, Dry cleaning 👔, Wash the car 🚗,
    Oil change 🚗, Get gas ⛽, Put the bins out 🗑️, Book flights ✈️, Book hotel 🏨, Pack 🧳,
    File taxes 🧾, Recycling ♻️
  `,
  occasional: `
    Make the bed, Tidy up, Declutter, Dusting, Ironing, Hoovering, Vacuuming, Cleaning, Washing up,
    Mop the floors, Sweep the porch, Empty the dishwasher, Clean the fridge, Clean the oven,
    Defrost the freezer, Wash the windows, Organize the closet, Clean the garage, Clean the gutters,
    Rake leaves, Shovel snow, Weeding, Yard work, Gardening, Trim the hedge, Feed the cat,
    Change the litter, Test smoke alarms, Read the meter, Donate clothes, Chores, Housework,
    Errands, Plan meals, Pack lunches, Cook, School run,

    Pay credit card, Pay the mortgage, Bills, Rent, Taxes, Tax return, Budget, Bank, Deposit check,
    Transfer money, Submit expenses, Send invoice, Renew insurance, Renew passport, Renew license,
    Car registration, Cancel subscription, Register to vote, Update address, Return package,
    Return library books, Mail letter, Paperwork, Back up phone, Update passwords, Call the plumber,
    Call the landlord, Car service, MOT, Rotate tires, Car wash, Fill up the car,

    Meeting, Appointment, Interview, Presentation, Report, Essay, Assignment, Exam, Deadline,
    Emails, Timesheet, Update résumé, Apply for jobs, Follow up, Parent-teacher conference, Doctor,
    Dentist, Vet, Optician, Eye test, Checkup, Blood test, Flu shot, Therapy, Gym, Yoga, Run, Walk,
    Stretch, Meditate, Read, Practice piano, Volunteer, Date night, RSVP, Send invitations,
    Order the cake, Wrap presents, Book a table, Book a babysitter, Check in online, Print tickets,
    Exchange currency, Hold the mail, Set out-of-office, Unpack,

    Schedule appointment, Make reservation, Reply to emails, Write thank-you notes, Finish project,
    Prepare slides, Review notes, Revision, Reading, Research, Thesis, Coursework, Lecture, Lesson,
    Class, Quiz, Project, Proposal, Application, Registration, Contract, Lease, Mortgage, Loan,
    Insurance, Pension, Payroll, Payment, Refund, Expenses, Invoices, Accounts, Banking,
    Subscription, Membership, Inspection, Repairs, Maintenance, Training, Rehearsal, Conference,
    Webinar, Blog post, Website, Newsletter, Resume, Cover letter, Plumber, Electrician, Mechanic,
    Accountant, Lawyer, Physio, Library, Church, Shopping, Packing, Filing, Painting, Mowing,
    Washing, Swimming, Lunch, Dinner
  `,
};
