name: Penicillin G
ingredients: [penicillin g]
route: injection
class: Penicillin antibiotic
category: infections
otherNames: [benzylpenicillin, penicillin G potassium, penicillin G sodium]
brands: [Pfizerpen, Crystapen, BenPen]
setId: e0ced9d8-b9ea-466e-bf2c-10e9cc636f3f
uses: Treats serious bacterial infections, including pneumonia, meningitis, blood and heart valve infections and syphilis.
dosage: It is given into a vein or muscle, at a dose that depends on the infection. For a serious streptococcal infection, adults receive 12 to 24 million units a day, divided into doses every 4 to 6 hours. Long-acting benzathine penicillin is a different product that never goes into a vein.
interactions: Probenecid, aspirin and some water tablets slow its removal. Tetracyclines and erythromycin may blunt it, and it can make methotrexate build up.
warnings: Allergic reactions can be fatal, so mention any past reaction to a penicillin or cephalosporin. Wheezing, swelling or a blistering rash needs help immediately, and severe diarrhoea needs a doctor. With weak kidneys, large doses can upset potassium or cause seizures.
pregnancy: It is widely given in pregnancy and labour, with no sign of harm to the baby.
breastfeeding: A little passes into milk, so the label advises caution. In practice it seldom does more than loosen the baby's stools.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
