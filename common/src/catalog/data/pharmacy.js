export const PHARMACY = {
  staple: `
    Ibuprofen 💊, Paracetamol 💊, Vitamins 💊, Band-Aids 🩹, Plasters 🩹, Medication 💊
  `,
  common: `
    Painkillers 💊, Tylenol 💊, Advil 💊, Aspirin 💊, Acetaminophen 💊, Prescription 💊,
    Medicine 💊, Allergy medicine 💊, Antihistamines 💊, Cough syrup, Cough drops 🍬,
    Cold medicine 💊, Antacids 💊, Multivitamins 💊, Vitamin C 💊, Vitamin D 💊, Bandages 🩹,
    First aid kit 🩹, Thermometer 🌡️, Eye drops 👁️, Contact lenses 👁️, Contact lens solution 👁️,
    Insect repellent 🦟, Bug spray 🦟, Condoms, Melatonin 💊, Protein powder 💪
  `,
  occasional: `
    Pills, Meds, Pain reliever, Naproxen, Aleve, Motrin, Nurofen, Excedrin, Codeine, Antibiotics,
    Insulin, Inhaler, EpiPen, Benadryl, Claritin, Zyrtec, Allegra, Flonase, Piriton, Cetirizine,
    Loratadine, Hay fever tablets, Decongestant, Sudafed, Mucinex, NyQuil, DayQuil, Lemsip,
    Cold and flu tablets, Nasal spray, Saline, Vapor rub, Vicks, Lozenges, Throat spray, Strepsils,
    Ear drops, Tums, Gaviscon, Rennie, Pepto-Bismol, Omeprazole, Imodium, Anti-diarrheal, Laxatives,
    Stool softener, Suppositories, Milk of magnesia, Motion sickness tablets, Dramamine,
    Malaria tablets, Sleeping pills, Sleep aid, Nicotine patches, Nicotine gum, Birth control,
    Contraceptives, Lube, Pregnancy test, Ovulation test, Covid test,

    Vitamin B12, Vitamin E, Prenatal vitamins, Supplements, Folic acid, Iron tablets, Calcium,
    Magnesium, Zinc, Potassium, Biotin, Collagen, Creatine, Glucosamine, Fish oil, Cod liver oil,
    Omega-3, Probiotics, Echinacea, Ginseng, Psyllium, Metamucil, Electrolytes, Rehydration salts,
    Whey protein,

    Gauze, Medical tape, Blister plasters, Moleskin, Compression bandage, Sling, Splint, Knee brace,
    Wrist support, Crutches, Walking stick, Wheelchair, Ice pack, Heating pad, Hot water bottle,
    Antiseptic, Antiseptic cream, Antiseptic wipes, Ointment, Neosporin, Savlon, Hydrocortisone,
    Antifungal cream, Anti-itch cream, Acne treatment, Cold sore cream, Hemorrhoid cream,
    Muscle rub, Burn gel, Calamine lotion, Aloe vera, Arnica, Witch hazel, Iodine, Rubbing alcohol,
    Hydrogen peroxide, Epsom salts, Wart remover, Lice treatment, Mosquito repellent, Syringes,
    Lancets, Test strips, Blood pressure monitor, Pulse oximeter, Pill organizer, Surgical masks,
    Reading glasses, Contacts, Contact solution, Hearing aid, Insoles, Incontinence pads, Nebulizer,
    CPAP,

    Voltaren, Deep Heat, Icy Hot, Bengay, Tiger Balm, Midol, Robitussin, Theraflu, Beechams, Halls,
    Emergen-C, Berocca, Alka-Seltzer, Pepcid, Prilosec, Gas-X, Miralax, Senna, Lactaid, Canesten,
    Monistat, Germolene, Bonjela, Orajel, Visine, Lidocaine, Statins, Antidepressants, Enema,
    Neti pot, Nasal strips, Eye patch, Earwax remover, Corn pads, Wound dressing, Sterile pads,
    Tourniquet, Kinesiology tape, Back brace, Ankle support, Neck brace, Orthotics, Walking frame,
    Commode, Catheter, Stethoscope, Glucose meter, TENS machine, Oxygen, Sharps container,
    Pill cutter, Latex gloves, Drug test
  `,
};
