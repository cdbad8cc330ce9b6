name: Selegiline patch
ingredients: [selegiline]
route: transdermal
class: MAOI antidepressant
category: mental_health
otherNames: [transdermal selegiline]
brands: [Emsam]
setId: b891bd9f-fdb8-4862-89c5-ecdd700398a3
boxedWarning: Antidepressants can increase suicidal thoughts in young people, who need close watching. The patch must not be used under age 12, because of the risk of a blood pressure crisis.
uses: Treats major depression in adults.
dosage: Put a fresh patch on dry skin of the upper body, thigh or outer arm every 24 hours, removing the old one. The usual strength is 6 mg a day, and the highest 12 mg.
doseFacts:
  - { label: Usual patch, value: 6 mg/24 h }
  - { label: Strongest patch, value: 12 mg/24 h }
interactions: SSRIs, SNRIs, clomipramine, imipramine, pethidine, tramadol, methadone, dextromethorphan and carbamazepine must not be used with it or for two weeks after. Decongestants and stimulants can drive blood pressure up.
warnings: A violent headache, chest pain, or fever with twitching and confusion needs an ambulance. Keep heating pads and saunas away from the patch, and report unusually high mood. It must not be used by anyone with a phaeochromocytoma, a tumour of the adrenal gland.
pregnancy: Human data are insufficient, and high doses slightly increased defects in animals.
breastfeeding: The label advises against breastfeeding during use and for some days afterwards.
pregnancyRisk: unknown
breastfeedingRisk: avoid
food: With the 9 mg or 12 mg patch, avoid aged cheese, cured meats, yeast extract and soy sauce, until 2 weeks after leaving that strength.
alcohol: Alcohol is not advised, and tap beer is high in tyramine.
