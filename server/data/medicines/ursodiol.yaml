name: Ursodiol
ingredients: [ursodeoxycholate]
route: oral
class: Bile acid
category: stomach
otherNames: [ursodeoxycholic acid, UDCA]
brands: [Actigall, Urso, Ursofalk, Destolit, Reltone, Udiliv, Ursocol]
setId: a061bb07-a85d-4b08-877f-ce02156f0de7
uses: Dissolves small cholesterol gallstones and prevents them during rapid weight loss. It is also used for some bile disorders of the liver, including cholestasis of pregnancy.
dosage: To dissolve stones, take 8 to 10 mg per kg a day in two or three doses, for many months. To prevent them, take 300 mg twice a day.
doseFacts:
  - { label: 'To dissolve, daily', value: 8–10 mg/kg }
  - { label: 'To prevent, daily', value: 600 mg }
interactions: Colestyramine, colestipol and aluminium antacids block its absorption. Oestrogens and fibrates encourage gallstones and work against it.
warnings: Severe belly pain, fever, persistent vomiting or jaundice may mean a blockage and needs urgent care. It does not dissolve calcified stones, and is not for a blocked bile duct, an acutely inflamed gallbladder or gallstone pancreatitis.
pregnancy: Specialists widely use it in later pregnancy without signs of harm. The US label is more cautious and does not recommend it, for lack of good studies, so check with your prescriber.
breastfeeding: The label has no data, but reported levels in milk are very low.
pregnancyRisk: low
breastfeedingRisk: low
