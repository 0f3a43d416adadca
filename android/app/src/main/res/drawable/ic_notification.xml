<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.4"
        android:scaleY="0.4"
        android:translateX="-0.8"
        android:translateY="-0.1">
        <path
            android:pathData="@string/logo_plate"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_feet_and_bubble" />
    </group>
</vector>
