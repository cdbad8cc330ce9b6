name: Estradiol patch
ingredients: [estradiol]
route: transdermal
class: Oestrogen hormone therapy
category: womens_health
otherNames: [oestradiol patch, HRT patch, estrogen patch]
brands:
  - Vivelle-Dot
  - Climara
  - Minivelle
  - Evorel
  - Estradot
  - Dotti
  - Lyllana
  - Alora
  - Estraderm
  - Menostar
  - EstroGel
  - Oestrogel
  - Divigel
  - Elestrin
  - Evamist
  - Sandrena
  - Lenzetto
setId: 6c5c47ab-28ee-11e1-bfc2-0800200c9a66
boxedWarning: If you have a womb, oestrogen without a progestogen makes cancer of its lining more likely. Have any unexpected vaginal bleeding looked into.
uses: Delivers oestrogen through the skin to calm menopausal hot flushes and night sweats and to protect the bones.
dosage: For hot flushes, the Minivelle patch starts at 0.0375 mg a day and is changed twice a week; some other brands are changed weekly. Stick it on clean, dry skin on the lower belly or buttock, never the breasts, and vary the spot. Gels and sprays are used daily, as their own leaflets direct.
doseFacts:
  - { label: Minivelle start, value: 0.0375 mg a day }
  - { label: Change Minivelle, value: Twice a week }
interactions: St John's wort, rifampicin and some epilepsy medicines lower oestrogen levels. Erythromycin, clarithromycin, ketoconazole and ritonavir can raise them.
warnings: It is not for anyone who has had breast cancer, a clot, a stroke or a heart attack, or who has liver disease. Leg swelling, chest pain or sudden loss of sight needs emergency care. Mention it before any planned operation.
pregnancy: It is not meant for use in pregnancy, so tell your prescriber if you conceive. Studies of similar hormones in the early weeks found no extra birth defects.
breastfeeding: It enters milk and may lessen the supply, particularly before feeding is well established.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, liver_disease, cancer]
