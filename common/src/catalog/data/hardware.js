export const HARDWARE = {
  staple: `
    Light bulbs 💡, Screws 🔩, Nails, Duct tape, Paint 🎨, Hammer 🔨, Screwdriver 🪛
  `,
  common: `
    Super glue, Sandpaper, Paint brushes 🖌️, Paint roller 🖌️, Masking tape, Painter's tape,
    Tape measure 📏, Drill 🪛, Drill bits 🪛, Pliers 🔧, Wrench 🔧, Bolts 🔩, Washers 🔩,
    Wall plugs 🔩, Hooks 🪝, Caulk, WD-40 🛢️, Zip ties, Cable ties, Extension cord 🔌,
    Flashlight 🔦, Torch 🔦, Ladder 🪜, Saw 🪚, Padlock 🔒, Smoke detector 🚨, Air filter,
    Motor oil 🛢️, Tools 🧰, Bulbs 💡, Wood 🪵
  `,
  occasional: `
    Toolbox, Tool belt, Spanner, Allen keys, Hex keys, Socket set, Ratchet, Mallet, Sledgehammer,
    Crowbar, Axe 🪓, Hatchet, Chisel, Rasp, Hand plane, Hacksaw, Handsaw, Jigsaw, Circular saw,
    Miter saw, Saw blades, Sander, Angle grinder, Impact driver, Nail gun, Staple gun, Heat gun,
    Glue gun, Caulking gun, Soldering iron, Solder, Welder, Air compressor, Generator,
    Utility knife, Box cutter, Wire cutters, Wire strippers, Bolt cutters, Tin snips, Clamps, Vise,
    Level, Spirit level, Stud finder, Calipers, Measuring tape, Chalk line, Multimeter, Workbench,
    Sawhorse, Stepladder, Work gloves, Safety glasses, Dust mask, Respirator, Hard hat,
    Ear defenders, Knee pads,

    Wood screws, Nuts and bolts, Hex nuts, Wing nuts, Anchors, Drywall anchors, Rivets, Brads,
    Dowels, Shims, Brackets, Hinges, Latch, Lock, Deadbolt, Door handle, Doorknob, Door stop,
    Doorbell, Knobs, Drawer slides, Casters, Springs, Picture hooks, Command strips, Felt pads,
    Chain, Rope, Wire, Bungee cords, Ratchet straps, Pulley, Tarp, Tarpaulin, Velcro, Magnets 🧲,
    Fasteners, Shelves, Curtain rod, Mailbox,

    Primer, Spray paint, Emulsion, Gloss paint, Varnish, Wood stain, Lacquer, Polyurethane,
    Paint thinner, Paint stripper, Paint tray, Paintbrush, White spirit, Mineral spirits,
    Turpentine, Drop cloth, Dust sheets, Wallpaper, Wallpaper paste, Scraper, Putty knife, Putty,
    Filler, Wood filler, Spackle, Joint compound, Sealant, Silicone, Epoxy, Adhesive, Wood glue,
    Expanding foam, Weather stripping, Grease, Lubricant, Solvent,

    Lumber, Timber, Plywood, MDF, Planks, Boards, Drywall, Plasterboard, Insulation, Cement,
    Concrete, Mortar, Grout, Tiles, Tile spacers, Bricks 🧱, Sand, Rebar, Shingles, Gutters,
    Flashing, Siding, Molding, Baseboard, Skirting board, Flooring, Laminate, Carpet, Underlay,
    Door, Window, Cabinet,

    Pipe, PVC pipe, Pipe fittings, Plumber's tape, Valve, Faucet, Tap, Sink, Drain, Drain snake,
    Plunger 🪠, Shower head, Toilet, Toilet seat, O-rings, Gasket, Pump, Water heater, Radiator,
    Thermostat, Furnace filter, Electrical tape, Extension lead, Fuses, Circuit breaker,
    Light switch, Switch, Dimmer, Outlet, Socket, Plug, Wall plate, Junction box, Conduit,
    Wire nuts, LED bulbs, Lightbulbs, Light fixture, Ceiling fan, Night light, Smoke alarm,
    Carbon monoxide detector, Fire extinguisher 🧯,

    Engine oil, Oil filter, Antifreeze, Coolant, Brake fluid, Brake pads, Washer fluid, Screenwash,
    Wiper blades, Spark plugs, Jumper cables, Car battery, Car wax, Tires, Tyres, Tire gauge,
    Inner tube, Ice scraper, De-icer, Ice melt,

    Lathe, Drill press, Band saw, Table saw, Hole saw, Planer, Router bits, Rotary tool,
    Sanding discs, Grinding wheel, Wire brush, Awl, Hand file, Torque wrench, Pry bar, Pickaxe,
    Blowtorch, Welding rods, Tile cutter, Pipe cutter, Laser level, Carpenter's square, Plumb bob,
    Voltage tester, Pressure gauge, Scaffolding, Hand truck, Winch, Hoist, Car jack, Work light,
    Shop vac, Cotter pins, Threaded rod, Grommets, Bearings, Shackles, Hasp, Door closer,
    Door frame, Garage door opener, Window screen, Window sill, Shutters, Skylight, Handrail,
    Joists, Studs, Beams, Decking, Paneling, Veneer, Sheet metal, Plexiglass, Stucco, Asphalt,
    Cinder blocks, Roofing felt, Downspout, Flue, Vent, Ductwork, Extractor fan, Boiler, Sump pump,
    Garbage disposal, Bathtub, Basin, Cistern, Toilet flapper, P-trap, Couplings, Hose clamps,
    Tubing, Flux, Electrical wire, Heat shrink, Terminals, Relay, Transformer, Motor, Inverter,
    Solar panel, Floodlight, Motion sensor, Countertop, Spare key
  `,
};
