name: Everolimus
ingredients: [everolimus]
route: oral
class: mTOR immune suppressant
category: immune_system
otherNames: []
brands: [Zortress, Afinitor, Certican, Votubia, Torpenz]
setId: 43ef3c29-0e25-4fdd-aea1-06a20af9bbab
boxedWarning: It makes serious infections and cancers such as lymphoma and skin cancer more likely. It can cause a clot in a new kidney, and kidney damage with full-dose ciclosporin. More deaths were seen after heart transplants, where it is not recommended.
uses: Stops the body rejecting a transplanted kidney or liver. Higher-strength brands treat some cancers.
dosage: Adults start on 0.75 mg twice a day after a kidney transplant, or 1 mg twice a day from 30 days after a liver transplant. Blood levels guide every change. Cancer doses are quite different.
doseFacts:
  - { label: Kidney graft start, value: 0.75 mg }
  - { label: Liver graft start, value: 1 mg }
  - { label: How often, value: Twice a day }
interactions: Ketoconazole, clarithromycin, ritonavir, verapamil and cannabidiol raise its level; rifampicin and St John's wort lower it. ACE inhibitors make swelling of the face and throat more likely. Avoid live vaccines.
warnings: Call your team promptly about fever, a new cough, breathlessness, less urine or a wound that will not heal. It can raise cholesterol and blood sugar. Protect your skin from the sun.
pregnancy: Animal studies show harm to the unborn baby. Use contraception, and ring your specialist at once if you conceive.
breastfeeding: Breastfeeding is advised against, as it could seriously affect the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit, and take it the same way each time, either with food or without.
cautionWith: [liver_disease, weak_immune_system, diabetes]
