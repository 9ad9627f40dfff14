export const OFFICE = {
  staple: `
    Pens 🖊️, Notebook 📓, Printer paper 📄, Stamps ✉️, Envelopes ✉️, Pencils ✏️, Tape
  `,
  common: `
    Paper 📄, Sticky notes 🗒️, Post-it notes 🗒️, Scissors ✂️, Glue, Glue sticks, Markers 🖍️,
    Highlighters 🖍️, Printer ink 🖨️, Folders 📁, Binders 📁, Stapler, Staples, Paper clips 📎,
    Eraser, Ruler 📏, Crayons 🖍️, Sellotape, Scotch tape, Packing tape, Calendar 📅, Labels 🏷️,
    Notepad 🗒️, Sharpies 🖍️
  `,
  occasional: `
    Ballpoint pens, Gel pens, Fountain pen, Biros, Felt tips, Permanent markers, Dry erase markers,
    Colored pencils, Mechanical pencils, Pencil sharpener, Pencil case, Correction fluid, Chalk,
    Ink, Ink cartridges, Toner cartridge, Copy paper, Graph paper, Lined paper, Construction paper,
    Cardstock, Poster board, Index cards, Flash cards, Legal pads, Exercise books, Journal, Diary,
    Planner, Address book, Sketchbook, Stationery, School supplies, Business cards, Bookmarks,

    Binder clips, Rubber bands, Push pins, Thumbtacks, Drawing pins, Blu Tack, Hole punch,
    Staple remover, Tape dispenser, Double-sided tape, Dividers, Sheet protectors, File folders,
    Files, Filing cabinet, Clipboard, Whiteboard, Bulletin board, Corkboard, Flip chart, Easel,
    Desk, Desk organizer, Office chair, Letter opener, Paperweight, Label maker, Laminator,
    Shredder, Calculator 🧮, Protractor, Lanyard, Rubber stamp, Padded envelopes, Mailers,
    Shipping labels, Postage, Bubble wrap, Moving boxes, Stickers, Glitter, Watercolors,
    Acrylic paint, Pipe cleaners,

    Ring binder, Lever arch file, Hanging folders, Clip file, Document wallet, Portfolio,
    Page flags, Memo pad, Ledger, Receipt book, Checkbook, Invoice pad, Letterhead, Photo paper,
    Tracing paper, Carbon paper, Laminating pouches, Binding combs, Paper cutter, Bulldog clips,
    Ink pad, Wite-Out, Tipp-Ex, Pencil lead, Pen holder, Letter tray, Bookends, Desk pad, Desk lamp,
    Badge holders, Chalkboard, Lectern, Magnifying glass, Geometry set, Dictionary, Textbooks,
    Postal scale, Packing peanuts, Cash register
  `,
};
