name: Salsalate
ingredients: [salsalate]
route: oral
class: Salicylate anti-inflammatory
category: pain
otherNames: [salicylsalicylic acid]
brands: [Disalcid, Salflex, Amigesic]
setId: 213f0930-4a4a-4894-90b9-70c12daaa093
boxedWarning: Like other anti-inflammatories, it may cause a fatal heart attack, stroke, or bleeding or perforation in the gut. It must not be used for pain around heart bypass surgery.
uses: Relieves the symptoms of rheumatoid arthritis, osteoarthritis and related conditions.
dosage: Adults usually take 3000 mg a day, divided into two or three doses; older people may need less. The full effect takes 3 to 4 days.
doseFacts:
  - { label: 'Adults, daily total', value: 3000 mg }
  - { label: Doses a day, value: Two or three }
interactions: Aspirin and other salicylates add up to poisoning. It strengthens warfarin, methotrexate and sulfonylurea diabetes tablets, and weakens gout and blood pressure medicines.
warnings: Ringing ears or dulled hearing suggests the dose is too high. Black stools or chest pain is an emergency. It is not for anyone with flu or chickenpox, because of Reye's syndrome, or with an aspirin allergy.
pregnancy: In the second half of pregnancy it can harm the baby's kidneys and heart, so ask your prescriber for something else.
breastfeeding: Salicylate reaches milk in sizeable amounts, and another painkiller is preferable.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Alcohol makes stomach bleeding more likely.
cautionWith: [stomach_ulcer, kidney_disease, heart_disease, heart_failure, high_blood_pressure, asthma]
