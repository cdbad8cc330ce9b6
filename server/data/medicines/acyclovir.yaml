name: Acyclovir
ingredients: [acyclovir]
route: oral
class: Herpes antiviral
category: infections
otherNames: [aciclovir, ACV]
brands: [Zovirax, Acivir]
setId: 5176c7f9-9076-4797-e054-00144ff8d46c
uses: Treats shingles, chickenpox and genital herpes, and can keep herpes from coming back.
dosage: For shingles, adults take 800 mg five times a day for 7 to 10 days. A first bout of genital herpes takes 200 mg five times a day for 10 days, and prevention 400 mg twice a day. Children's chickenpox doses go by weight.
interactions: Probenecid slows its removal. Other medicines that strain the kidneys add to the risk of kidney damage.
warnings: Drink plenty, because it can harm the kidneys. Seek care if you pass much less urine or become confused or very drowsy, which is likelier in older people.
pregnancy: A registry of several hundred pregnancies did not point to extra birth defects, and it is routinely used when needed. The label is more cautious, as that is too few to rule out rare problems.
breastfeeding: The baby receives a very small dose through milk, though the label advises care and use only when needed.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
