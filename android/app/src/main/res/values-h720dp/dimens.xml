<resources>
    <dimen name="ring_halo_size">236dp</dimen>
    <dimen name="ring_halo_inset">26dp</dimen>
    <dimen name="ring_sun_size">128dp</dimen>
    <dimen name="ring_sun_padding">36dp</dimen>
</resources>
