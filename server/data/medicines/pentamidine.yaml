name: Pentamidine
ingredients: [pentamidine]
route: inhaled
class: Inhaled pneumonia preventer
category: infections
otherNames: [pentamidine isethionate, pentamidine isetionate]
brands: [NebuPent, Pentacarinat]
setId: 490a231d-bb24-403d-9733-1a562ecd5917
uses: Prevents Pneumocystis pneumonia in people with HIV whose immunity is very low or who have had it before.
dosage: Adults breathe in 300 mg through a special nebuliser once every four weeks. A session lasts about 30 to 45 minutes, and nothing else is mixed in.
doseFacts:
  - { label: Adults, value: 300 mg }
  - { label: Every, value: Four weeks }
interactions: Medicines that are hard on the kidneys, such as gentamicin, amphotericin B, foscarnet, cisplatin and vancomycin, are best avoided alongside it. Mention any that affect heart rhythm as well.
warnings: The mist often causes coughing or wheezing, more so in smokers and people with asthma. Pneumonia can still break through, so fever, cough or breathlessness needs a prompt check.
pregnancy: It has not been adequately studied in pregnancy.
breastfeeding: There is no information on whether it reaches breast milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [asthma]
