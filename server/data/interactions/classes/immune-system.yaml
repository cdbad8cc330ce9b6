CALCINEURIN_INHIBITORS: [cyclosporine, tacrolimus, voclosporin]

MTOR_INHIBITORS: [everolimus, sirolimus, temsirolimus]

THIOPURINES: [azathioprine, mercaptopurine]

MYCOPHENOLATES: [mycophenolate mofetil, mycophenolic acid, mycophenolate]

TNF_BLOCKERS: [adalimumab, etanercept, infliximab, certolizumab pegol, golimumab]

IMMUNE_BIOLOGICS:
  - TNF_BLOCKERS
  - abatacept
  - anakinra
  - canakinumab
  - natalizumab
  - rilonacept
  - rituximab
  - sarilumab
  - secukinumab
  - tocilizumab
  - ustekinumab
  - vedolizumab

JAK_INHIBITORS: [tofacitinib, baricitinib, upadacitinib]

S1P_MODULATORS: [fingolimod, ozanimod, ponesimod, siponimod]

RETINOIDS: [isotretinoin, acitretin, tretinoin]

FLUOROPYRIMIDINES: [fluorouracil, capecitabine]

VINCA_ALKALOIDS: [vincristine, vinblastine, vinorelbine]
