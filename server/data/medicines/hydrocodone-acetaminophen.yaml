name: Hydrocodone with acetaminophen
ingredients: [acetaminophen, hydrocodone]
route: oral
class: Opioid combination painkiller
category: pain
otherNames: [hydrocodone with paracetamol, hydrocodone/APAP]
brands: [Norco, Vicodin, Lortab, Lorcet, Xodol, Hycet, Zamicet, Verdrocet]
setId: 73c1059b-0c7d-42ef-9827-f018858fc447
boxedWarning: It is addictive and can fatally slow breathing, especially with alcohol, sedatives or medicines that raise hydrocodone levels. A single dose can kill a child. Prolonged use in pregnancy causes newborn withdrawal, and an excess of acetaminophen causes liver failure.
uses: Treats severe pain when non-opioid painkillers are not enough.
dosage: With 2.5 mg or 5 mg of hydrocodone in each, adults take 1 to 2 tablets every 4 to 6 hours as needed, up to 8 a day. With the 7.5 mg or 10 mg hydrocodone strengths it is 1 tablet each time, up to 6 a day.
interactions: Benzodiazepines, muscle relaxants and sleeping tablets can stop breathing with it. Erythromycin, ketoconazole and ritonavir make it stronger, and MAOIs should be avoided. Do not add other acetaminophen (paracetamol).
warnings: If someone is hard to rouse or breathing slowly, call an ambulance and use naloxone if there is any. Expect constipation, and do not drive while drowsy. It is unsafe with severe asthma, weak breathing or a blocked bowel. Long courses are tapered rather than stopped.
pregnancy: Weeks of use can cause life-threatening withdrawal in the newborn, so your maternity team needs to know.
breastfeeding: It reaches the milk. A baby who is limp, extra sleepy or struggling to breathe needs emergency care.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Any alcohol with it risks a fatal overdose.
cautionWith: [asthma, copd, liver_disease, kidney_disease, epilepsy]
