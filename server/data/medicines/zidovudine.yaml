name: Zidovudine
ingredients: [zidovudine]
route: oral
class: HIV medicine (NRTI)
category: infections
otherNames: [AZT, ZDV, azidothymidine]
brands: [Retrovir]
setId: e7c8ddef-005d-4f1c-8c1a-ea84044ab4d4
boxedWarning: It can cause severe anaemia and low white cells, and muscle damage with long use. Rarely, it causes a fatal build-up of lactic acid with an enlarged, fatty liver.
uses: Treats HIV with other medicines, and helps stop the virus passing from mother to baby.
dosage: Adults take 300 mg twice a day. Babies and children have a dose worked out from their weight, so measure the syrup carefully with an oral syringe.
doseFacts:
  - { label: 'Adults, twice a day', value: 300 mg }
interactions: Avoid stavudine, ribavirin and doxorubicin, which clash with it. Ganciclovir, interferon and chemotherapy add to the fall in blood counts.
warnings: Pallor, breathlessness or fever needs a prompt blood count. Deep rapid breathing with vomiting and weakness is an emergency. Long use can thin the fat of the face and limbs.
pregnancy: Registry data show no overall rise in birth defects, and it greatly lowers the baby's chance of HIV.
breastfeeding: It is found in milk, which can also carry HIV. The US label advises against breastfeeding, so talk to your team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease]
