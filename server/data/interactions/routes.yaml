# Skin, eye, ear and vaginal forms count as acting only where they are put, and every other route as reaching the
# whole body. These are the exceptions.

reachWholeBody:
  - betaxolol (ophthalmic)
  - carteolol (ophthalmic)
  - levobunolol (ophthalmic)
  - timolol (ophthalmic)
  - ethinyl estradiol (vaginal)
  - etonogestrel (vaginal)
  - progesterone (vaginal)
  - segesterone (vaginal)
  # Labels give the route of some patches and gels as topical.
  - buprenorphine (topical)
  - clonidine (topical)
  - doxepin (topical)
  - estradiol (topical)
  - fentanyl (topical)
  - nicotine (topical)
  - nitroglycerin (topical)
  - oxybutynin (topical)
  - testosterone (topical)

stayLocal:
  - beclomethasone (nasal)
  - budesonide (nasal)
  - fluticasone (nasal)
  - mometasone (nasal)
  - triamcinolone (nasal)
  - glycopyrronium (inhaled)
  - hydrocortisone (rectal)
  - lidocaine (transdermal)
  - vancomycin (oral)
