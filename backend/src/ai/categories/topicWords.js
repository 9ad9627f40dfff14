/**
 * Words that are not items but indicate a category as modifiers, as "cordless" does.
 * They are training examples in addition to the catalog.
 */
export const TOPIC_WORDS = {
  household: `bath bedroom carpet cleaning closet cooking decor dining dish floor furniture
    household kitchen laundry linen pest storage trash upholstery waste`,
  personal_care: `bathing beard beauty body cosmetic dental eyebrow eyelash face facial feminine foot
    grooming hair hygiene lip makeup manicure massage oral pedicure shaving skin styling tanning
    teeth`,
  pharmacy: `allergy anti blood cough diabetic ear fever flu health hearing medical medicated mobility
    nasal orthopedic pain relief respiratory sterile surgical therapy throat vision wound`,
  hardware: `automotive building carpentry construction cordless door drill electrical fuel heating
    hydraulic masonry measuring metal plumbing pneumatic roof sanding steel tool ventilation wall
    welding window wiring`,
  garden: `backyard deck farm greenhouse irrigation landscape mower outdoor plant planting pond pool
    porch pruning soil watering weed`,
  party: 'bridal celebration ceremony decoration event festive greeting guest holiday novelty',
  office: `binding classroom desk desktop document drafting filing laminating mailing paper
    presentation school shipping stationery writing`,
  electronics: `audio bluetooth camera circuit computer console digital electronic gaming laptop
    mobile network phone printer satellite signal smart stereo television usb video wifi wireless`,
  clothing: `apparel boys cotton denim fashion girls knit ladies leather mens outerwear silk sleeve
    wear womens wool`,
  travel: 'airline airport beach camping flight hiking hotel luggage travel trip vacation',
};
