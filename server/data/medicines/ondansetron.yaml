name: Ondansetron
ingredients: [ondansetron]
route: oral
class: Anti-sickness medicine
category: stomach
otherNames: [ondansetron hydrochloride]
brands: [Zofran, Zofran ODT, Zuplenz, Setofilm, Emeset, Ondem, Vomikind, Vonau]
setId: 37de0550-a6d1-46a8-a0b8-447b0dcf70ad
uses: Prevents nausea and vomiting from chemotherapy, radiotherapy and surgery.
dosage: With chemotherapy that causes moderate sickness, people aged 12 and over take 8 mg 30 minutes beforehand and again 8 hours later, then every 12 hours for 1 to 2 days; children aged 4 to 11 take 4 mg three times a day. Adults have a single 24 mg dose before the most sickening chemotherapy, or 16 mg once, 1 hour ahead of an anaesthetic.
doseFacts:
  - { label: 'Chemo, age 12 and over', value: 8 mg }
  - { label: 'Chemo, age 4 to 11', value: 4 mg }
interactions: It must not be given with apomorphine, which together with it can cause collapse. Medicines that prolong the QT interval, such as amiodarone and citalopram, add to the risk of a dangerous rhythm. Antidepressants and tramadol occasionally combine with it to cause serotonin syndrome.
warnings: Fainting or an irregular heartbeat needs emergency care; long QT syndrome, heart failure and low potassium or magnesium raise that risk. Headache and constipation are common. Severe liver disease calls for a lower dose.
pregnancy: Doctors use it for severe pregnancy sickness when other medicines fail. Some studies suggest a very small rise in cleft lip or palate with use in the first three months, while others do not.
breastfeeding: It passes into the milk of rats, and the label has no human information.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_failure, liver_disease, heart_disease]
