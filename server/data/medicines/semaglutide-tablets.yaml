name: Semaglutide tablets
ingredients: [semaglutide]
route: oral
class: Daily GLP-1 tablet
category: diabetes
otherNames: [oral semaglutide]
brands: [Rybelsus]
setId: 27f15fac-7d98-4114-a2ec-92494a91da98
boxedWarning: Rodents given semaglutide developed thyroid tumours. It is ruled out by a personal or family history of medullary thyroid cancer, or by MEN 2. Have any neck swelling or lasting hoarseness checked.
uses: Lowers blood sugar in adults with type 2 diabetes, and protects those at high risk from heart attack and stroke.
dosage: With US Rybelsus, take 3 mg each morning for 30 days, then 7 mg, and later 14 mg if needed. Swallow one tablet whole with up to 4 ounces of plain water. Newer semaglutide tablets have different strengths that do not match these.
doseFacts:
  - { label: First 30 days, value: 3 mg }
  - { label: Then once a day, value: 7 or 14 mg }
interactions: Low blood sugar is more likely alongside insulin or a sulfonylurea. It increases absorption of levothyroxine. Take other tablets at least 30 minutes after it.
warnings: Nausea is common early on, but intense belly pain needs urgent assessment for pancreatitis or gallbladder disease. Report changes in sight, or vomiting that stops you drinking. Mention it before an anaesthetic.
pregnancy: It may harm the baby, judging by animal studies. See your diabetes team promptly about changing treatment, ideally two months before conceiving.
breastfeeding: An ingredient that helps the tablet absorb passes into milk and could build up in a baby, so breastfeeding is not recommended.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Take it on an empty stomach and wait at least 30 minutes before eating or drinking.
