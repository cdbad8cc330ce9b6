name: Hydroxyzine
ingredients: [hydroxyzine]
route: oral
class: Sedating antihistamine
category: allergy_and_colds
otherNames: [hydroxyzine pamoate]
brands: [Atarax, Vistaril, Ucerax]
setId: 58d99cf6-2319-410b-b8be-de9c304541b6
uses: Relieves allergic itching and hives, and eases anxiety in the short term.
dosage: For itching, adults take 25 mg three or four times a day. The US label allows 50 to 100 mg four times a day for anxiety, but many countries set a much lower limit, so follow your prescription. Children and older people need less.
doseFacts:
  - { label: 'Adults, for itching', value: 25 mg }
  - { label: Times a day, value: Three or four }
interactions: It adds to the drowsiness of opioids and sleeping tablets. Citalopram, amiodarone, some antipsychotics and some antibiotics increase its effect on heart rhythm.
warnings: It must not be used with a long QT interval or an allergy to cetirizine. Get urgent care for fainting or palpitations. It can make driving unsafe and leave older people confused.
pregnancy: The label rules it out in early pregnancy because of defects in animals.
breastfeeding: The label says nursing mothers should not take it; it could sedate the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Alcohol makes the sleepiness much stronger.
cautionWith: [heart_disease]
