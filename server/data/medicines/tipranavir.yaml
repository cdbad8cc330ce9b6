name: Tipranavir
ingredients: [tipranavir]
route: oral
class: HIV protease inhibitor
category: infections
otherNames: [TPV]
brands: [Aptivus]
setId: 08982e49-d2eb-4b25-b01a-1be52fd669ef
boxedWarning: It has caused fatal liver failure, particularly in people with hepatitis B or C, and fatal bleeding inside the skull.
uses: Treats HIV that has become resistant to other protease inhibitors.
dosage: Adults, and children weighing at least 36 kg, take 500 mg together with 200 mg of ritonavir twice a day. Swallow the capsules whole with a meal.
doseFacts:
  - { label: Twice a day, value: 500 mg }
  - { label: With ritonavir, value: 200 mg }
interactions: Many medicines are ruled out, including amiodarone, flecainide, rifampin, simvastatin, lovastatin, ergotamine, triazolam and St John's wort. Blood thinners, antiplatelets and high-dose vitamin E add to bleeding. Oestrogen contraceptives may fail.
warnings: A sudden severe headache, unusual bleeding or jaundice is an emergency. It must not be used with moderate or severe liver disease. Report any rash, and mention a sulfa allergy.
pregnancy: Too few pregnancies have been recorded to judge. Keep taking it until your HIV team advises.
breastfeeding: Its level in milk is unknown, and resistant HIV could pass to the baby, so breastfeeding is generally discouraged.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease, diabetes]
