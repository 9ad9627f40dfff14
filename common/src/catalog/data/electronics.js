export const ELECTRONICS = {
  staple: `
    Batteries 🔋, Phone charger 🔌, Headphones 🎧, AA batteries 🔋, Charger 🔌
  `,
  common: `
    AAA batteries 🔋, Phone 📱, Laptop 💻, Laptop charger 🔌, Power bank 🔋, USB cable 🔌,
    Charging cable 🔌, Earbuds 🎧, Camera 📷, Tablet 📱, Kindle 📱, Memory card 💾, HDMI cable 🔌,
    Phone case 📱, Speaker 🔊, 9V battery 🔋
  `,
  occasional: `
    Cell phone, Mobile phone, Smartphone, iPhone, iPad, AirPods, Earphones, Headset, Smartwatch,
    Fitness tracker, E-reader, SIM card, Screen protector, Stylus, Car charger, Wireless charger,
    Portable charger, Phone mount, Selfie stick, USB-C cable, Lightning cable, Ethernet cable,
    Aux cable, Cables, Cords, Adapter, Dongle, USB hub, Power strip, Surge protector, Power supply,
    Converter, Coin batteries, Rechargeable batteries, Battery charger,

    Computer 🖥️, Monitor, Keyboard ⌨️, Mouse 🖱️, Mouse pad, Webcam, Microphone 🎙️, Printer 🖨️,
    Scanner, Router, Modem, Wi-Fi extender, Hard drive, SSD, Flash drive, USB stick, SD card,
    Card reader, RAM, Graphics card, Motherboard, Docking station, Laptop sleeve, Software,

    TV 📺, Television, Remote control, Remote, Streaming stick, Antenna, Projector, Soundbar,
    Bluetooth speaker, Amplifier, Subwoofer, Stereo, Radio 📻, Turntable, MP3 player, DVD player,
    Game console, Controller 🎮, Video games 🎮, Xbox, PlayStation, Nintendo Switch, Camcorder,
    GoPro, Camera lens, Tripod, Film, Drone, Dash cam, GPS, Sat nav, Walkie-talkies, Smart plug,
    Security camera, AirTag,

    MacBook, Chromebook, PC, Apple Watch, Fitbit, Roku, Chromecast, Fire Stick, Smart speaker,
    Video doorbell, Network switch, Access point, Hotspot, Server, Processor, Circuit board,
    Raspberry Pi, Thumb drive, Memory stick, Trackpad, Joystick, VR headset, Graphics tablet,
    Laptop stand, Monitor stand, TV mount, Coaxial cable, Audio cable, Splitter, Receiver,
    Transmitter, Satellite dish, Set-top box, Blu-ray player, CD player, Record player,
    Voice recorder, Car stereo, Radar detector, Camera bag, Lens filter, Ring light, Gimbal,
    Landline, Fax machine, Barcode scanner, Watch battery, Compressed air
  `,
};
