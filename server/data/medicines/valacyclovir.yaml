name: Valacyclovir
ingredients: [valacyclovir]
route: oral
class: Antiviral for herpes infections
category: infections
otherNames: [valaciclovir, valacyclovir hydrochloride]
brands: [Valtrex, Valcivir]
setId: e59f15d0-c32a-4848-bdd5-fc2542e561c0
uses: Treats shingles, cold sores, genital herpes and chickenpox, and keeps genital herpes from recurring.
dosage: For shingles, adults take 1 gram three times a day for 7 days, and for a cold sore 2 grams twice, 12 hours apart. Genital herpes needs 1 gram twice a day for 10 days the first time, and 500 mg twice a day for 3 days if it returns. Start at the first sign.
interactions: It has no major interactions, though medicines that strain the kidneys make side effects likelier.
warnings: Drink plenty, as it can harm the kidneys; older people and those with kidney disease may need less. Confusion, hallucinations, much less urine or unexplained bruising needs urgent care.
pregnancy: Decades of use have shown no link with birth defects. Tell your midwife about genital herpes, which can pass to the baby at birth.
breastfeeding: The baby gets only a small fraction of the dose used to treat infants.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
