name: Oxycodone with acetaminophen
ingredients: [acetaminophen, oxycodone]
route: oral
class: Opioid combination painkiller
category: pain
otherNames: [oxycodone with paracetamol, oxycodone/APAP]
brands: [Percocet, Endocet, Roxicet, Tylox, Nalocet, Prolate, Primlev]
setId: f5f7dfca-a5c7-4445-8a5e-9ec62f33f5be
boxedWarning: Addiction, overdose and fatally slow breathing are possible, most of all with sedatives, alcohol or medicines that raise oxycodone levels. One dose can kill a child. Long use in pregnancy causes newborn withdrawal, and too much acetaminophen causes liver failure.
uses: Treats pain bad enough to need an opioid when other treatments fall short.
dosage: The number of tablets depends on their strength, so follow your own prescription exactly. This label covers only the weakest (2.5 mg oxycodone with 300 mg acetaminophen), of which adults take 1 or 2 every 6 hours as needed; the commoner, stronger tablets are taken in smaller numbers. Never exceed 4 grams of acetaminophen a day from all sources.
interactions: Benzodiazepines, sleeping tablets and gabapentin add to the breathing risk. Erythromycin, ketoconazole and ritonavir raise oxycodone levels, and MAOIs can cause a severe reaction. Use no other acetaminophen (paracetamol).
warnings: Call an ambulance for shallow breathing or someone who cannot be woken, and give naloxone if you have it. It is unsafe with severe asthma, already weak breathing or a blocked bowel. Keep the tablets locked away, and after regular use reduce them only gradually, with your prescriber.
pregnancy: Regular use can make the baby dependent, and doses near the birth can slow its breathing.
breastfeeding: Oxycodone enters milk. Get help at once if the baby is limp, unusually sleepy or breathing poorly.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink while taking it; the combination can be fatal.
cautionWith: [asthma, copd, liver_disease, kidney_disease, epilepsy]
