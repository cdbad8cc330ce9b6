name: Azathioprine
ingredients: [azathioprine]
route: oral
class: Immune suppressant
category: immune_system
otherNames: [AZA]
brands: [Imuran, Azasan, Azoran, Imurel]
setId: 5116b22b-1460-5535-e063-6394a90acbe5
boxedWarning: Long-term use raises the risk of cancer, particularly lymphoma, including a rare aggressive kind in people with inflammatory bowel disease.
uses: Prevents rejection of a kidney transplant and treats rheumatoid arthritis. Specialists use it for other autoimmune diseases too.
dosage: For rheumatoid arthritis it starts at about 50 to 100 mg a day, by weight, and goes no higher than 2.5 mg per kg. After a transplant the long-term dose is usually 1 to 3 mg per kg a day. Arthritis takes 6 to 8 weeks to respond.
interactions: Allopurinol and febuxostat can make it dangerously toxic to the bone marrow. Co-trimoxazole, mesalazine and ACE inhibitors also lower blood counts with it. It can weaken warfarin.
warnings: Keep every blood test. A fever, sore throat or unexplained bruising needs same-day advice. Protect your skin from the sun, as skin cancer is more likely.
pregnancy: The label warns that it can harm the baby and rules it out for arthritis in pregnancy. Specialists often continue it for a transplant or bowel disease, so ask before changing anything.
breastfeeding: Low levels reach the milk and the label advises against breastfeeding; decide with your specialist.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [weak_immune_system, cancer, liver_disease]
